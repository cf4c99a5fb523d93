import type { Offer } from './simulation';
import type { PaymentPlan } from '../loan/buildPaymentPlan';
import { roundRatePercent } from '../loan/rates';

export const MIN_COMPARISON_SIZE = 2;
export const MAX_COMPARISON_SIZE = 3;

export type ComparedOffer = Readonly<{ offer: Offer; plan: PaymentPlan }>;

/** Why the totals paid cannot decide a comparison. */
type AprRankingReason = 'CURRENCIES_DIFFER' | 'AMOUNTS_DIFFER' | 'TOTALS_TIE';

export type ComparisonSummary = Readonly<
  | { kind: 'LOWEST_TOTAL'; bestOffer: Offer; savings: number }
  | { kind: 'LOWEST_APR'; bestOffer: Offer; reason: AprRankingReason }
  | { kind: 'SPLIT'; bestOffer: Offer; savings: number; lowestAprOffer: Offer }
>;

/** A null value cannot be ranked. `text` is the value as it is displayed. */
export type RankedValue = Readonly<{ value: number | null; text: string }>;

export function hasMixedCurrencies(entries: readonly ComparedOffer[]): boolean {
  return new Set(entries.map(({ offer }) => offer.currency)).size > 1;
}

export function hasDifferentAmounts(entries: readonly ComparedOffer[]): boolean {
  return new Set(entries.map(({ offer }) => offer.amount)).size > 1;
}

/** Flags the lowest values. Values that display equal tie, and a tie of all flags none. */
export function flagBestValues(values: readonly RankedValue[]): boolean[] {
  const lowestValue = Math.min(...values.map(({ value }) => value ?? Infinity));
  const lowestText = values.find(({ value }) => value === lowestValue)?.text;
  const flags = values.map(({ text }) => text === lowestText);
  return flags.every(Boolean) ? flags.map(() => false) : flags;
}

function getDisplayedApr({ plan }: ComparedOffer): number {
  // Not Infinity, because the sort subtracts two values.
  return plan.aprPercent === null ? Number.MAX_VALUE : roundRatePercent(plan.aprPercent);
}

function getTotalPaid({ plan }: ComparedOffer): number {
  return plan.totalPaid;
}

/** Returns the entry with the lowest value, and its margin over the second lowest. */
function findLowestEntry(
  entries: readonly ComparedOffer[],
  getValue: (entry: ComparedOffer) => number,
): { entry: ComparedOffer; margin: number } {
  const [lowest, secondLowest] = [...entries].sort(
    (first, second) => getValue(first) - getValue(second),
  );
  return { entry: lowest, margin: getValue(secondLowest) - getValue(lowest) };
}

function getAprRankingReason(
  entries: readonly ComparedOffer[],
  lowestAprEntry: ComparedOffer,
): AprRankingReason | null {
  if (hasMixedCurrencies(entries)) return 'CURRENCIES_DIFFER';
  if (hasDifferentAmounts(entries)) return 'AMOUNTS_DIFFER';

  const { entry, margin } = findLowestEntry(entries, getTotalPaid);
  return margin === 0 && getTotalPaid(entry) === getTotalPaid(lowestAprEntry) ? 'TOTALS_TIE' : null;
}

/** Ranks offers by total paid when they lend the same amount, otherwise by APR. Null is a tie. */
export function summarizeComparison(entries: readonly ComparedOffer[]): ComparisonSummary | null {
  const lowestApr = findLowestEntry(entries, getDisplayedApr);
  const lowestAprOffer = lowestApr.entry.offer;
  const reason = getAprRankingReason(entries, lowestApr.entry);
  if (reason) {
    return lowestApr.margin === 0
      ? null
      : { kind: 'LOWEST_APR', bestOffer: lowestAprOffer, reason };
  }

  const { entry, margin: savings } = findLowestEntry(entries, getTotalPaid);
  return getDisplayedApr(entry) === getDisplayedApr(lowestApr.entry)
    ? { kind: 'LOWEST_TOTAL', bestOffer: entry.offer, savings }
    : { kind: 'SPLIT', bestOffer: entry.offer, savings, lowestAprOffer };
}
