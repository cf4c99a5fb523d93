import type { ReactElement } from 'react';

import { FinderResult } from './FinderResult';
import { QuoteFields } from './QuoteFields';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { useDraftStore } from '../../hooks/useStores';
import { buildQuoteDraftChanges, findRate } from '../../lib/form/finders';
import { MAX_RATE_AE } from '../../lib/loan/limits';
import { convertCap, isRateAboveCap } from '../../lib/loan/rateCap';
import type { Rate } from '../../lib/loan/types';
import { useSimulationDraft } from '../form/useDraftSlice';
import { UsuryAlert } from '../form/UsuryAlert';
import { EditorScreen } from '../ui/EditorScreen';

export function RateFinder(): ReactElement {
  const simulationDraft = useSimulationDraft();
  const { marketCode, rateType } = simulationDraft;
  const localizer = useMarketLocalizer(marketCode);
  const { getText, formatRate, formatRoundedRate } = localizer;
  const { usuryCapAE } = useMarketRule(marketCode);
  const updateSimulationDraft = useDraftStore((state) => state.updateDraft);
  const form = useEditorForm({
    localizer,
    createDraft: () => ({ ...simulationDraft, paymentText: '' }),
    validateDraft: (draft) => findRate(draft, localizer.roundingIncrement),
  });
  const rate = form.value;
  const isAboveCap = rate !== null && isRateAboveCap(rate, usuryCapAE);
  const isAboveLimit = rate !== null && isRateAboveCap(rate, MAX_RATE_AE);
  const maxRateText = formatRate(convertCap(MAX_RATE_AE, rateType));

  function submitRate(foundRate: Rate): void {
    if (!isAboveLimit)
      updateSimulationDraft(buildQuoteDraftChanges(form.draft, foundRate, localizer));
    form.closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={getText('finders.rateTitle')}
      submitLabel={getText(isAboveLimit ? 'finders.closeWithoutRate' : 'finders.useRate')}
      summary={
        rate && (
          <FinderResult
            label={getText(isAboveCap ? 'finders.foundUsuriousRate' : 'finders.foundRate')}
            value={formatRoundedRate(rate)}
            note={
              isAboveLimit ? getText('finders.rateAboveLimit', { limit: maxRateText }) : undefined
            }
            color={isAboveCap ? 'danger' : 'textPrimary'}
          />
        )
      }
      onSubmit={submitRate}
    >
      <QuoteFields form={form} />
      {rate && <UsuryAlert rate={rate} marketCode={marketCode} />}
    </EditorScreen>
  );
}
