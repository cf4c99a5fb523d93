import type { FeeTiming } from './feeDraft';
import type { Catalogue } from '../i18n/catalogue';
import type { FeeKind } from '../loan/types';
import type { MarketCode } from '../market/markets';
import { PRODUCT_RULES, type Product } from '../simulation/products';

/** A fee's usual name and kind. It has no value: prices come from the user's offer. */
export type FeePreset = Readonly<{
  name: keyof Catalogue['feePresets'];
  kind: FeeKind;
  timing?: FeeTiming;
}>;

type MarketPresets = Record<'card' | 'loan' | 'mortgage', readonly FeePreset[]>;

const FEE_PRESETS: Record<MarketCode, MarketPresets> = {
  CO: {
    card: [
      { name: 'maintenance', kind: 'FIXED_MONTHLY' },
      { name: 'lifeInsurance', kind: 'PCT_BALANCE' },
      { name: 'foreignTransaction', kind: 'ONE_TIME_PCT', timing: 'WITH_INSTALLMENT' },
      { name: 'interestTax', kind: 'PCT_INTEREST' },
    ],
    loan: [
      { name: 'lifeInsurance', kind: 'PCT_BALANCE' },
      { name: 'maintenance', kind: 'FIXED_MONTHLY' },
      { name: 'creditStudy', kind: 'ONE_TIME', timing: 'WITHHELD' },
      { name: 'guarantee', kind: 'ONE_TIME_PCT', timing: 'FINANCED' },
      { name: 'interestTax', kind: 'PCT_INTEREST' },
    ],
    mortgage: [
      { name: 'lifeInsurance', kind: 'PCT_BALANCE' },
      { name: 'fireInsurance', kind: 'FIXED_MONTHLY' },
      { name: 'appraisal', kind: 'ONE_TIME', timing: 'WITHHELD' },
      { name: 'titleSearch', kind: 'ONE_TIME', timing: 'WITHHELD' },
    ],
  },
  US: {
    card: [
      { name: 'maintenance', kind: 'FIXED_MONTHLY' },
      { name: 'foreignTransaction', kind: 'ONE_TIME_PCT', timing: 'WITH_INSTALLMENT' },
      { name: 'lifeInsurance', kind: 'PCT_BALANCE' },
    ],
    loan: [
      { name: 'origination', kind: 'ONE_TIME_PCT', timing: 'WITHHELD' },
      { name: 'maintenance', kind: 'FIXED_MONTHLY' },
      { name: 'lifeInsurance', kind: 'PCT_BALANCE' },
    ],
    mortgage: [
      { name: 'points', kind: 'ONE_TIME_PCT', timing: 'WITHHELD' },
      { name: 'closingCosts', kind: 'ONE_TIME', timing: 'WITHHELD' },
      { name: 'origination', kind: 'ONE_TIME_PCT', timing: 'WITHHELD' },
      { name: 'mortgageInsurance', kind: 'FIXED_MONTHLY' },
    ],
  },
};

export function listFeePresets(marketCode: MarketCode, product: Product): readonly FeePreset[] {
  return FEE_PRESETS[marketCode][
    product === 'MORTGAGE' ? 'mortgage' : PRODUCT_RULES[product].group
  ];
}
