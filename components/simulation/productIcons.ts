import type { Product } from '../../lib/simulation/products';
import type { IconName } from '../ui/Icon';

export const PRODUCT_ICONS: Record<Product, IconName> = {
  SINGLE_CARD: 'card-outline',
  INSTALLMENT_CARD: 'layers-outline',
  CASH_ADVANCE: 'cash-outline',
  PERSONAL_LOAN: 'wallet-outline',
  MORTGAGE: 'home-outline',
};
