// Which optional parts of the form apply to a product.

import type { SimulationDraft } from './simulationDraft';
import { MAX_EXTRA_PAYMENT_COUNT, MAX_FEE_COUNT } from '../loan/limits';
import { EVENT_LIST_NAMES, type EventListName } from '../loan/loanEvents';
import { PRODUCT_RULES, type Product } from '../simulation/products';

export function listEventListNames(product: Product): readonly EventListName[] {
  return product === 'SINGLE_CARD' ? ['fees'] : EVENT_LIST_NAMES;
}

/** US loans and mortgages always have a fixed installment. */
export function hasAmortizationChoice({ product, marketCode }: SimulationDraft): boolean {
  return (
    product !== 'SINGLE_CARD' && (marketCode === 'CO' || PRODUCT_RULES[product].group === 'card')
  );
}

export function getMaxEventCount(listName: EventListName, product: Product): number {
  switch (listName) {
    case 'fees':
      // A cash advance reserves one fee for its own fee field.
      return product === 'CASH_ADVANCE' ? MAX_FEE_COUNT - 1 : MAX_FEE_COUNT;
    case 'rateChanges':
      return PRODUCT_RULES[product].maxTermMonths;
    case 'extraPayments':
      return MAX_EXTRA_PAYMENT_COUNT;
  }
}
