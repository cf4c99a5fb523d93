import { joinDetails } from '../i18n/joinTexts';
import type { Localizer } from '../i18n/localizer';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { sumBy } from '../loan/arithmetic';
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
export function describeAddedFees(
  plan: PaymentPlan,
  { getText, formatMoney }: MarketLocalizer,
): string | null {
  const addedFees = getUnfinancedFeeTotal(plan);
  if (addedFees === 0) return null;
  if (plan.firstPayment === plan.installment) {
    return getText('payment.plusFees', { amount: formatMoney(addedFees) });
  }
  const textKey = plan.finalTerm === 1 ? 'payment.withFeesOnce' : 'payment.withFees';
  return getText(textKey, { amount: formatMoney(plan.firstPayment) });
}

function describeInstallmentChange(
  { offer, plan, installmentChangeRow }: OfferAnalysis,
  { getText, formatMoney }: MarketLocalizer,
): string | null {
  if (installmentChangeRow) {
    const { installment, period } = installmentChangeRow;
    return getText('payment.changes', { amount: formatMoney(installment), month: period });
  }
  const { installment, period } = plan.rows[plan.finalTerm - 1];
  const isFalling =
    offer.amortizationSystem === 'CONSTANT_PRINCIPAL' && installment < plan.installment;
  return isFalling
    ? getText('payment.falls', { amount: formatMoney(installment), month: period })
    : null;
}

function describeAddedExtras(
  plan: PaymentPlan,
  { getText, formatMoney }: MarketLocalizer,
): string | null {
  const totalExtra = sumBy(plan.rows, (row) => row.extra);
  if (totalExtra === 0) return null;

  const monthlyExtra = getMonthlyExtra(plan);
  const isOnlyMonthly = monthlyExtra > 0 && plan.rows.every((row) => row.extra <= monthlyExtra);
  return isOnlyMonthly
    ? getText('payment.plusMonthlyExtra', { amount: formatMoney(monthlyExtra) })
    : getText('payment.plusExtras', { amount: formatMoney(totalExtra) });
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
  const notes = [
    describeAddedFees(plan, localizer),
    describeInstallmentChange(analysis, localizer),
    describeAddedExtras(plan, localizer),
  ];
  return {
    label: joinDetails(getText(labelKey), formatTerm(plan.finalTerm)),
    amount: formatMoney(plan.installment),
    notes: notes.filter((note) => note !== null),
  };
}
