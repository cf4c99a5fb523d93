import { PRODUCT_RULES } from './products';
import type { Offer } from './simulation';
import { buildPaymentPlan, type PaymentPlan } from '../loan/buildPaymentPlan';
import { convertRate } from '../loan/rates';
import type { ScheduleRow } from '../loan/types';

/** Every calculated figure that Result and the PDF show for an offer. */
export type OfferAnalysis = Readonly<{
  offer: Offer;
  plan: PaymentPlan;
  /** Null when no extra payment takes effect. */
  planWithoutExtras: PaymentPlan | null;
  /** 12 × the monthly IRR without extra payments, as US lenders disclose it; otherwise null. */
  nominalAprPercent: number | null;
  /** The first row in which a rate change or an extra payment alters a fixed installment. */
  installmentChangeRow: ScheduleRow | null;
}>;

function getNominalAprPercent(offer: Offer, { aprPercent }: PaymentPlan): number | null {
  const isUsLoan = offer.marketCode === 'US' && PRODUCT_RULES[offer.product].group === 'loan';
  if (!isUsLoan || aprPercent === null) return null;
  return convertRate({ rateType: 'AE', rateValue: aprPercent }, 'AN');
}

function findInstallmentChangeRow(offer: Offer, plan: PaymentPlan): ScheduleRow | null {
  if (offer.amortizationSystem === 'CONSTANT_PRINCIPAL') return null;

  const recalculationMonths = new Set([
    ...offer.rateChanges.map((change) => change.fromMonth),
    ...offer.extraPayments
      .filter((payment) => payment.mode === 'LOWER_INSTALLMENT')
      .map((payment) => payment.month + 1),
  ]);
  const changedRow = plan.rows.find(
    (row) => recalculationMonths.has(row.period) && row.installment !== plan.rows[0].installment,
  );
  return changedRow ?? null;
}

export function analyzeOffer(offer: Offer, roundingIncrement: number): OfferAnalysis {
  const plan = buildPaymentPlan(offer, roundingIncrement);
  const planWithoutExtras = plan.rows.some((row) => row.extra > 0)
    ? buildPaymentPlan({ ...offer, extraPayments: [] }, roundingIncrement)
    : null;
  return {
    offer,
    plan,
    planWithoutExtras,
    nominalAprPercent: getNominalAprPercent(offer, planWithoutExtras ?? plan),
    installmentChangeRow: findInstallmentChangeRow(offer, plan),
  };
}
