import type { OfferAnalysis } from './analyzeOffer';
import { createId } from './createId';
import { PRODUCT_RULES } from './products';
import type { Offer } from './simulation';
import { clampValue } from '../loan/arithmetic';
import { buildPaymentPlan, type PaymentPlan } from '../loan/buildPaymentPlan';
import { MAX_EXTRA_PAYMENT_COUNT, MAX_AMOUNT_MINOR_UNITS } from '../loan/limits';
import { listEventsAfter, upsertEvent } from '../loan/loanEvents';
import { MINOR_UNITS_PER_MAJOR_UNIT } from '../loan/money';
import type { ExtraPayment, Fee } from '../loan/types';

const MONTHLY_EXTRA_FRACTION = 0.1;
const MIN_TERM_MONTHS_FOR_EXTRA = 4;

type Variation = Readonly<{
  kind: 'PAY_MORE' | 'SHORTER_TERM' | 'LONGER_TERM';
  offer: Offer;
  /** What the variation adds to every installment; 0 when it changes the term. */
  monthlyExtra: number;
}>;

export type WhatIfScenario = Variation &
  Readonly<{
    plan: PaymentPlan;
    /** The plan of the offer that the scenario varies. */
    currentPlan: PaymentPlan;
    /** Negative when the scenario costs less than the offer. */
    totalPaidChange: number;
  }>;

/** Adds a tenth of `installment` every month, rounded to one significant digit. */
function createMonthlyExtraVariation(
  offer: Offer,
  { installment, finalTerm }: PaymentPlan,
): Variation | null {
  if (finalTerm < MIN_TERM_MONTHS_FOR_EXTRA) return null;
  if (offer.extraPayments.length >= MAX_EXTRA_PAYMENT_COUNT) return null;

  const roundedExtra = Number((installment * MONTHLY_EXTRA_FRACTION).toPrecision(1));
  const monthlyExtra = clampValue(roundedExtra, MINOR_UNITS_PER_MAJOR_UNIT, MAX_AMOUNT_MINOR_UNITS);
  const extraPayments = upsertEvent(offer.extraPayments, {
    id: createId(),
    month: 1,
    amount: monthlyExtra,
    mode: 'SHORTEN_TERM',
    intervalMonths: 1,
    toMonth: null,
  });
  return { kind: 'PAY_MORE', offer: { ...offer, extraPayments }, monthlyExtra };
}

/** Returns null when `termMonths` is the offer's own term, or would drop one of its events. */
function createTermVariation(offer: Offer, termMonths: number): Variation | null {
  if (termMonths === offer.termMonths) return null;
  if (listEventsAfter(offer, termMonths).length > 0) return null;

  const limitToTerm = <Event extends Fee | ExtraPayment>(event: Event): Event =>
    event.toMonth !== null && event.toMonth > termMonths
      ? { ...event, toMonth: termMonths }
      : event;
  const fees = offer.fees.map(limitToTerm);
  const extraPayments = offer.extraPayments.map(limitToTerm);
  return {
    kind: termMonths < offer.termMonths ? 'SHORTER_TERM' : 'LONGER_TERM',
    offer: { ...offer, termMonths, fees, extraPayments },
    monthlyExtra: 0,
  };
}

function getShorterTermMonths({ product, termMonths }: Offer): number {
  const { commonTermMonths, minTermMonths } = PRODUCT_RULES[product];
  const shorterTerms = commonTermMonths.filter((months) => months < termMonths);
  return shorterTerms.at(-1) ?? Math.max(Math.floor(termMonths / 2), minTermMonths);
}

function getLongerTermMonths({ product, termMonths }: Offer): number {
  const { commonTermMonths, maxTermMonths } = PRODUCT_RULES[product];
  return commonTermMonths.find((months) => months > termMonths) ?? maxTermMonths;
}

/** Returns the valid variations of an offer that change its total cost. */
export function listWhatIfScenarios(
  { offer, plan: currentPlan }: OfferAnalysis,
  roundingIncrement: number,
): WhatIfScenario[] {
  const variations = [
    createMonthlyExtraVariation(offer, currentPlan),
    createTermVariation(offer, getShorterTermMonths(offer)),
    createTermVariation(offer, getLongerTermMonths(offer)),
  ];
  return variations
    .filter((variation) => variation !== null)
    .map((variation) => {
      const plan = buildPaymentPlan(variation.offer, roundingIncrement);
      return {
        ...variation,
        plan,
        currentPlan,
        totalPaidChange: plan.totalPaid - currentPlan.totalPaid,
      };
    })
    .filter((scenario) => scenario.totalPaidChange !== 0);
}
