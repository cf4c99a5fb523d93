import { describeInstallmentChanges } from './describeInstallmentChanges';
import { joinDetails } from '../i18n/joinTexts';
import type { Localizer } from '../i18n/localizer';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import type { PaymentPlan } from '../loan/buildPaymentPlan';
import { getMonthlyExtra, getUnfinancedFeeTotal } from '../loan/planBreakdown';
import type { LoanTerms } from '../loan/types';
import type { OfferAnalysis } from '../simulation/analyzeOffer';

/** The figure that leads Result and the PDF. `notes` say what else the borrower pays. */
type Headline = Readonly<{ label: string; amount: string; notes: readonly string[] }>;

function isInstallmentFixed(terms: LoanTerms): boolean {
  return (
    terms.amortizationSystem === 'FRENCH' &&
    terms.rateChanges.every((change) => change.fromMonth === 1) &&
    terms.extraPayments.every((payment) => payment.mode === 'SHORTEN_TERM')
  );
}

/** Returns the words that follow an installment, such as "a month". */
export function describePaymentFrequency(terms: LoanTerms, { getText }: Localizer): string {
  if (terms.termMonths === 1) return getText('payment.singlePayment');
  return getText(isInstallmentFixed(terms) ? 'payment.perMonth' : 'payment.firstMonth');
}

/** Says what fees add to the installment; null when they add nothing. */
function describeAddedFees(
  plan: PaymentPlan,
  { getText, formatMoney }: MarketLocalizer,
): string | null {
  const addedFees = getUnfinancedFeeTotal(plan);
  if (addedFees === 0) return null;
  if (plan.firstPayment === plan.installment) {
    const isUpfront = addedFees === plan.upfrontFees.withheld;
    return getText(isUpfront ? 'payment.upfrontFees' : 'payment.plusFees', {
      amount: formatMoney(addedFees),
    });
  }
  const textKey = plan.finalTerm === 1 ? 'payment.withFeesOnce' : 'payment.withFees';
  return getText(textKey, { amount: formatMoney(plan.firstPayment) });
}

function describeAddedExtras(
  plan: PaymentPlan,
  { getText, formatMoney }: MarketLocalizer,
): string | null {
  if (plan.totalExtra === 0) return null;

  const monthlyExtra = getMonthlyExtra(plan);
  const isOnlyMonthly = monthlyExtra > 0 && plan.rows.every((row) => row.extra <= monthlyExtra);
  return isOnlyMonthly
    ? getText('payment.plusMonthlyExtra', { amount: formatMoney(monthlyExtra) })
    : getText('payment.plusExtras', { amount: formatMoney(plan.totalExtra) });
}

/** Says what is paid on top of the installment. */
export function describeAddedPayments(plan: PaymentPlan, localizer: MarketLocalizer): string[] {
  return [describeAddedFees(plan, localizer), describeAddedExtras(plan, localizer)].filter(
    (note) => note !== null,
  );
}

export function describeHeadline(analysis: OfferAnalysis, localizer: MarketLocalizer): Headline {
  const { offer, plan } = analysis;
  const { getText, formatMoney, formatDate, formatTerm } = localizer;

  if (offer.product === 'SINGLE_CARD') {
    const payment = { amount: formatMoney(plan.firstPayment), date: formatDate(plan.rows[0].date) };
    return {
      label: getText('result.singlePaymentCost'),
      amount: formatMoney(plan.totalFees),
      notes: [getText('payment.dueOnce', payment)],
    };
  }

  const labelKey = isInstallmentFixed(offer)
    ? 'result.monthlyInstallment'
    : 'result.firstInstallment';
  return {
    label:
      offer.termMonths === 1
        ? getText('result.onlyInstallment')
        : joinDetails(getText(labelKey), formatTerm(plan.finalTerm)),
    amount: formatMoney(plan.installment),
    notes: [
      ...describeAddedPayments(plan, localizer),
      ...describeInstallmentChanges(analysis, localizer),
    ],
  };
}
