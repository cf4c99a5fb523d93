import { joinDetails } from '../i18n/joinTexts';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import type { Offer } from '../simulation/simulation';

/** "Mortgage · $320,000.00" */
export function describeOffer(
  { product, amount }: Offer,
  { getText, formatMoney }: MarketLocalizer,
): string {
  return joinDetails(getText(`products.${product}.shortTitle`), formatMoney(amount));
}
