import type { Product } from './products';
import type { LoanTerms, Summary } from '../loan/types';
import type { MarketCode } from '../market/markets';

export const MAX_NAME_LENGTH = 60;

/** The id of the month-1 ONE_TIME fee that a cash advance's own fee field edits. */
export const ADVANCE_FEE_ID = 'cash-advance-fee';

/** What the user enters in the form. */
export type Offer = LoanTerms &
  Readonly<{
    id: string;
    name: string;
    product: Product;
    marketCode: MarketCode;
    propertyValue: number | null;
    downPayment: number | null;
  }>;

/** A saved offer. The timestamps are ISO 8601, in UTC. */
export type Simulation = Offer &
  Readonly<{ createdAt: string; updatedAt: string; resultSummary: Summary }>;

export function sortSimulationsByUpdatedAt(simulations: readonly Simulation[]): Simulation[] {
  return [...simulations].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}
