import type { Offer } from './simulation';
import { findRateAboveCap } from '../loan/rateCap';
import { roundRatePercent } from '../loan/rates';
import type { Summary } from '../loan/types';

export type UsuryStatus =
  'RATE_ABOVE_CAP' | 'COST_ABOVE_CAP' | 'HOUSING_CAP_UNCHECKED' | 'WITHIN_CAP';

type CostSummary = Pick<Summary, 'aprPercent' | 'finalTerm' | 'totalFees'>;

/** Colombian housing loans have their own, lower cap, which the app does not bundle. */
export function isColombianMortgage(offer: Pick<Offer, 'product' | 'marketCode'>): boolean {
  return offer.product === 'MORTGAGE' && offer.marketCode === 'CO';
}

function isCostAboveCap(
  offer: Offer,
  { aprPercent, totalFees }: CostSummary,
  capAE: number,
): boolean {
  // Annualizing the fees of a single month overstates them, so a single payment is exempt.
  if (offer.product === 'SINGLE_CARD' || aprPercent === null || totalFees === 0) return false;
  return roundRatePercent(aprPercent) > capAE;
}

export function getUsuryStatus(offer: Offer, outcome: CostSummary, capAE: number): UsuryStatus {
  if (findRateAboveCap(offer, outcome.finalTerm, capAE)) return 'RATE_ABOVE_CAP';
  if (isCostAboveCap(offer, outcome, capAE)) return 'COST_ABOVE_CAP';
  return isColombianMortgage(offer) ? 'HOUSING_CAP_UNCHECKED' : 'WITHIN_CAP';
}
