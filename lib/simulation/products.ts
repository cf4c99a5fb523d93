export const PRODUCTS = [
  'SINGLE_CARD',
  'INSTALLMENT_CARD',
  'CASH_ADVANCE',
  'PERSONAL_LOAN',
  'MORTGAGE',
] as const;
export type Product = (typeof PRODUCTS)[number];

type ProductRule = Readonly<{
  group: 'card' | 'loan';
  minTermMonths: number;
  maxTermMonths: number;
  /** The terms that lenders usually offer, ascending. */
  commonTermMonths: readonly number[];
}>;

const CARD_INSTALLMENT_RULE: ProductRule = {
  group: 'card',
  minTermMonths: 1,
  maxTermMonths: 48,
  commonTermMonths: [3, 6, 12, 18, 24, 36, 48],
};

export const PRODUCT_RULES: Record<Product, ProductRule> = {
  SINGLE_CARD: { group: 'card', minTermMonths: 1, maxTermMonths: 1, commonTermMonths: [] },
  INSTALLMENT_CARD: CARD_INSTALLMENT_RULE,
  CASH_ADVANCE: CARD_INSTALLMENT_RULE,
  PERSONAL_LOAN: {
    group: 'loan',
    minTermMonths: 1,
    maxTermMonths: 120,
    commonTermMonths: [12, 24, 36, 48, 60, 72, 84, 120],
  },
  MORTGAGE: {
    group: 'loan',
    minTermMonths: 12,
    maxTermMonths: 360,
    commonTermMonths: [120, 180, 240, 360],
  },
};
