import { memo, type ReactElement } from 'react';

import { AdvanceFeeField } from './AdvanceFeeField';
import { AmountFields } from './AmountFields';
import { NameAndDateFields } from './NameAndDateFields';
import { OptionalSections } from './OptionalSections';
import { RateAndTermFields } from './RateAndTermFields';
import type { Product } from '../../lib/simulation/products';

type Props = { product: Product };

/** Memoized, because the first keystroke re-renders the screen to enable its discard guard. */
export const OfferFields = memo(function OfferFields({ product }: Props): ReactElement {
  return (
    <>
      <AmountFields />
      {product !== 'SINGLE_CARD' && <RateAndTermFields />}
      {product === 'CASH_ADVANCE' && <AdvanceFeeField />}
      <NameAndDateFields />
      <OptionalSections />
    </>
  );
});
