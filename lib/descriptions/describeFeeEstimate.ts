import { getLoanAmount } from '../form/downPayment';
import type { SimulationDraft } from '../form/simulationDraft';
import { joinDetails } from '../i18n/joinTexts';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { getFeeCharge, getUpfrontFees } from '../loan/fees';
import { MINOR_UNITS_PER_MAJOR_UNIT } from '../loan/money';
import type { Fee } from '../loan/types';

/** Colombian insurers quote a premium for each million pesos of balance. */
const PREMIUM_BASIS = 1_000_000 * MINOR_UNITS_PER_MAJOR_UNIT;

/** Expresses a percentage fee in money, so that the user can check it against the offer. */
export function describeFeeEstimate(
  fee: Fee,
  draft: SimulationDraft,
  localizer: MarketLocalizer,
): string {
  const { getText, formatMoney } = localizer;
  const amount = getLoanAmount(draft) ?? 0;
  const formatCharge = (openingBalance: number): string =>
    formatMoney(getFeeCharge(fee, amount, { period: fee.fromMonth, openingBalance, interest: 0 }));

  if (fee.kind === 'ONE_TIME_PCT' && amount > 0) {
    return getText('editors.feeOnce', { amount: formatCharge(amount) });
  }
  if (fee.kind !== 'PCT_BALANCE') return '';

  const otherFees = draft.fees.filter(({ id }) => id !== fee.id);
  const startingBalance = amount + getUpfrontFees({ amount, fees: otherFees }).financed;
  return joinDetails(
    draft.marketCode === 'CO' &&
      getText('editors.feePerMillion', { amount: formatCharge(PREMIUM_BASIS) }),
    amount > 0 &&
      fee.fromMonth === 1 &&
      getText('editors.feeFirstMonth', { amount: formatCharge(startingBalance) }),
  );
}
