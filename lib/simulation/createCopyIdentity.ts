import { createId } from './createId';
import { createUniqueName } from './createUniqueName';
import type { Offer } from './simulation';

export type OfferIdentity = Pick<Offer, 'id' | 'name'>;

export function createCopyIdentity(offer: Offer, savedOffers: readonly Offer[]): OfferIdentity {
  return { id: createId(), name: createUniqueName(offer.name, savedOffers) };
}
