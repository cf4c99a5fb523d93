import { PRODUCT_RULES } from './products';
import type { Offer } from './simulation';
import { buildPaymentPlan, type PaymentPlan } from '../loan/buildPaymentPlan';
import { convertRate } from '../loan/rates';

/** Every calculated figure that Result and the PDF show for an offer. */
export type OfferAnalysis = Readonly<{
  offer: Offer;
  plan: PaymentPlan;
  /** Null when no extra payment takes effect. */
  planWithoutExtras: PaymentPlan | null;
  /** 12 × the monthly IRR without extra payments, as US lenders disclose it; otherwise null. */
  nominalAprPercent: number | null;
}>;

function getNominalAprPercent(offer: Offer, { aprPercent }: PaymentPlan): number | null {
  const isUsLoan = offer.marketCode === 'US' && PRODUCT_RULES[offer.product].group === 'loan';
  if (!isUsLoan || aprPercent === null) return null;
  return convertRate({ rateType: 'AE', rateValue: aprPercent }, 'AN');
}

export function analyzeOffer(offer: Offer, roundingIncrement: number): OfferAnalysis {
  const plan = buildPaymentPlan(offer, roundingIncrement);
  const planWithoutExtras =
    plan.totalExtra > 0
      ? buildPaymentPlan({ ...offer, extraPayments: [] }, roundingIncrement)
      : null;
  return {
    offer,
    plan,
    planWithoutExtras,
    nominalAprPercent: getNominalAprPercent(offer, planWithoutExtras ?? plan),
  };
}
