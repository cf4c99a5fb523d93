import { MAX_NAME_LENGTH, type Offer } from './simulation';

const COPY_NUMBER_SUFFIX = / \(\d{1,3}\)$/;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns `name`, or "name (2)", "name (3)", … when an offer has it, within MAX_NAME_LENGTH. */
export function createUniqueName(name: string, offers: readonly Pick<Offer, 'name'>[]): string {
  const usedNames = new Set(offers.map((offer) => offer.name));
  const baseName = name.replace(COPY_NUMBER_SUFFIX, '');
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const prefix = baseName.slice(0, MAX_NAME_LENGTH - suffix.length);
    candidate = prefix.replace(TRAILING_HIGH_SURROGATE, '').trimEnd() + suffix;
  }
  return candidate;
}
