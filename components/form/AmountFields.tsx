import type { ReactElement } from 'react';

import { DownPaymentField } from './DownPaymentField';
import { DraftField } from './DraftField';
import { MainAmountField } from './MainAmountField';
import { useDraftSlice } from './useDraftSlice';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import type { DownPaymentDraft } from '../../lib/form/downPayment';
import { TextButton } from '../ui/TextButton';

function selectDownPayment({
  amountText,
  downPaymentText,
  downPaymentUnit,
  marketCode,
}: DownPaymentDraft): DownPaymentDraft {
  return { amountText, downPaymentText, downPaymentUnit, marketCode };
}

export function AmountFields(): ReactElement {
  const { getText } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  const product = useDraftSlice((draft) => draft.product);
  const finderButton = (
    <TextButton
      label={getText('finders.amountTitle')}
      onPress={() => pushRoute('/amount-finder')}
    />
  );

  return (
    <>
      <DraftField name="amount" selectSlice={({ amountText }) => ({ amountText })}>
        {(form) => (
          <MainAmountField
            form={form}
            label={getText(`products.${product}.amountLabel`)}
            action={product !== 'SINGLE_CARD' && finderButton}
          />
        )}
      </DraftField>
      {product === 'MORTGAGE' && (
        <DraftField name="downPayment" selectSlice={selectDownPayment}>
          {(form) => <DownPaymentField form={form} />}
        </DraftField>
      )}
    </>
  );
}
