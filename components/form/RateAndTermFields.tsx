import type { ReactElement } from 'react';

import { DraftField } from './DraftField';
import { RateField } from './RateField';
import { TermField } from './TermField';
import { useDraftSlice } from './useDraftSlice';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { isColombianMortgage } from '../../lib/simulation/usuryStatus';
import { TextButton } from '../ui/TextButton';

export function RateAndTermFields(): ReactElement {
  const { getText } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  const marketCode = useDraftSlice((draft) => draft.marketCode);
  const note = useDraftSlice(isColombianMortgage) ? getText('form.pesosNotUvr') : undefined;
  const finderButton = (
    <TextButton label={getText('finders.rateTitle')} onPress={() => pushRoute('/rate-finder')} />
  );

  return (
    <>
      <DraftField name="rate" selectSlice={({ rateText, rateType }) => ({ rateText, rateType })}>
        {(form) => (
          <RateField
            form={form}
            label={getText('form.rate')}
            marketCode={marketCode}
            note={note}
            action={finderButton}
          />
        )}
      </DraftField>
      <DraftField name="term" selectSlice={({ termText, product }) => ({ termText, product })}>
        {(form) => <TermField form={form} label={getText('form.term')} />}
      </DraftField>
    </>
  );
}
