import { getFeeTiming } from '../form/feeDraft';
import { joinDetails } from '../i18n/joinTexts';
import type { Localizer } from '../i18n/localizer';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { isOneTimeKind, isPercentKind } from '../loan/fees';
import type { LoanEvent } from '../loan/loanEvents';
import type { ExtraPayment, Fee, RateChange } from '../loan/types';
import { ADVANCE_FEE_ID } from '../simulation/simulation';

type EventDescription = Readonly<{
  title: string;
  /** Replaces `title` inside a sentence, where no heading gives the kind of event. */
  phrase: string;
  detail: string;
}>;

/** Returns the user's label, or a translated name for a fee that has none. */
export function getFeeName(fee: Fee, { getText }: Localizer): string {
  if (fee.id === ADVANCE_FEE_ID) return getText('form.advanceFee');
  return fee.label || getText(`feeKinds.${fee.kind}.feeName`);
}

/** Returns null for a range that covers the whole loan. */
function describeMonthRange(
  fromMonth: number,
  toMonth: number | null,
  { getText }: Localizer,
): string | null {
  if (toMonth === fromMonth) return getText('events.inMonth', { month: fromMonth });
  if (toMonth !== null) return getText('events.monthRange', { fromMonth, toMonth });
  return fromMonth === 1 ? null : getText('events.fromMonth', { month: fromMonth });
}

function describeFeeTiming(fee: Fee, localizer: Localizer): string | null {
  const timing = getFeeTiming(fee);
  if (timing !== 'WITH_INSTALLMENT') return localizer.getText(`feeTimings.${timing}.summary`);
  const toMonth = isOneTimeKind(fee.kind) ? fee.fromMonth : fee.toMonth;
  return describeMonthRange(fee.fromMonth, toMonth, localizer);
}

function describeFee(fee: Fee, localizer: MarketLocalizer): EventDescription {
  const { getText, formatExactMoney, formatPrecisePercent } = localizer;
  const value = isPercentKind(fee.kind)
    ? formatPrecisePercent(fee.value)
    : formatExactMoney(fee.value);
  const minimum =
    fee.minimumAmount !== null &&
    getText('events.minimum', { amount: formatExactMoney(fee.minimumAmount) });
  const title = getFeeName(fee, localizer);
  return {
    title,
    phrase: title,
    detail: joinDetails(
      getText(`feeKinds.${fee.kind}.value`, { value }),
      minimum,
      describeFeeTiming(fee, localizer),
    ),
  };
}

function describeRateChange(change: RateChange, localizer: Localizer): EventDescription {
  const title = localizer.formatRate(change);
  return {
    title,
    phrase: localizer.getText('events.rateChangePhrase', { rate: title }),
    detail: localizer.getText('events.fromMonth', { month: change.fromMonth }),
  };
}

function describeExtraPayment(payment: ExtraPayment, localizer: MarketLocalizer): EventDescription {
  const { getText } = localizer;
  const { month, intervalMonths } = payment;
  const amount = localizer.formatExactMoney(payment.amount);
  const toMonth = intervalMonths === null ? month : payment.toMonth;
  const title =
    intervalMonths === null
      ? amount
      : getText('events.recurringAmount', { amount, count: intervalMonths });
  return {
    title,
    phrase: getText('events.extraPaymentPhrase', { amount: title }),
    detail: joinDetails(
      getText(`extraPaymentModes.${payment.mode}.name`),
      describeMonthRange(month, toMonth, localizer),
    ),
  };
}

export function describeEvent(event: LoanEvent, localizer: MarketLocalizer): EventDescription {
  if ('kind' in event) return describeFee(event, localizer);
  if ('mode' in event) return describeExtraPayment(event, localizer);
  return describeRateChange(event, localizer);
}
