import type { Offer } from './simulation';
import { roundToDecimals } from '../loan/arithmetic';
import { isRateAboveCap } from '../loan/rateCap';
import { listAppliedRates } from '../loan/rates';
import type { Rate, Summary } from '../loan/types';

export type UsuryStatus =
  'RATE_ABOVE_CAP' | 'COST_ABOVE_CAP' | 'HOUSING_CAP_UNCHECKED' | 'WITHIN_CAP';

type Outcome = Pick<Summary, 'aprPercent' | 'finalTerm' | 'totalFees'>;

export function findRateAboveCap(offer: Offer, finalTerm: number, capAE: number): Rate | undefined {
  return listAppliedRates(offer, finalTerm).find((rate) => isRateAboveCap(rate, capAE));
}

/** Colombian housing loans have their own, lower cap, which the app does not bundle. */
export function isColombianMortgage(offer: Pick<Offer, 'product' | 'marketCode'>): boolean {
  return offer.product === 'MORTGAGE' && offer.marketCode === 'CO';
}

function isCostAboveCap(offer: Offer, { aprPercent, totalFees }: Outcome, capAE: number): boolean {
  // Annualizing the fees of a single month overstates them, so a single payment is exempt.
  if (offer.product === 'SINGLE_CARD' || aprPercent === null || totalFees === 0) return false;
  return roundToDecimals(aprPercent, 2) > capAE;
}

export function getUsuryStatus(offer: Offer, outcome: Outcome, capAE: number): UsuryStatus {
  if (findRateAboveCap(offer, outcome.finalTerm, capAE)) return 'RATE_ABOVE_CAP';
  if (isCostAboveCap(offer, outcome, capAE)) return 'COST_ABOVE_CAP';
  return isColombianMortgage(offer) ? 'HOUSING_CAP_UNCHECKED' : 'WITHIN_CAP';
}
