import type { ReactElement } from 'react';

import { FinderResult } from './FinderResult';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore } from '../../hooks/useStores';
import { findAffordableAmount, type AffordableAmount } from '../../lib/form/finders';
import { isOneTimeKind } from '../../lib/loan/fees';
import { MoneyField } from '../form/MoneyField';
import { RateField } from '../form/RateField';
import { TermField } from '../form/TermField';
import { useSimulationDraft } from '../form/useDraftSlice';
import { Banner } from '../ui/Banner';
import { EditorScreen } from '../ui/EditorScreen';
import { Typography } from '../ui/Typography';

export function AmountFinder(): ReactElement {
  const simulationDraft = useSimulationDraft();
  const localizer = useMarketLocalizer(simulationDraft.marketCode);
  const { getText, formatExactMoney, formatAmountInput } = localizer;
  const updateSimulationDraft = useDraftStore((state) => state.updateDraft);
  const form = useEditorForm({
    localizer,
    createDraft: () => ({ ...simulationDraft, paymentText: '' }),
    validateDraft: findAffordableAmount,
  });
  const { draft, value: affordableAmount } = form;
  const hasRecurringFees = draft.fees.some(
    (fee) => !isOneTimeKind(fee.kind) && fee.fromMonth === 1,
  );

  function submitAmount({ price }: AffordableAmount): void {
    const { rateText, rateType, termText } = draft;
    updateSimulationDraft({ amountText: formatAmountInput(price), rateText, rateType, termText });
    form.closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={getText('finders.amountTitle')}
      submitLabel={getText('finders.useAmount')}
      summary={
        affordableAmount && (
          <FinderResult
            label={getText('finders.foundAmount')}
            value={formatExactMoney(affordableAmount.loanAmount)}
          />
        )
      }
      onSubmit={submitAmount}
    >
      <Typography variant="body" color="textSecondary">
        {getText('finders.amountIntro')}
      </Typography>
      <MoneyField
        label={getText('finders.budget')}
        hint={hasRecurringFees ? getText('finders.includesFees') : undefined}
        localizer={localizer}
        text={draft.paymentText}
        errorMessage={form.getErrorMessage('payment')}
        onChangeText={(paymentText) => form.updateDraft({ paymentText })}
      />
      <RateField form={form} label={getText('form.rate')} marketCode={draft.marketCode} />
      <TermField form={form} label={getText('form.term')} />
      {affordableAmount && affordableAmount.price > affordableAmount.loanAmount && (
        <Banner
          icon="home-outline"
          notice={{
            tone: 'neutral',
            title: getText('finders.foundPropertyValue', {
              amount: formatExactMoney(affordableAmount.price),
            }),
          }}
        />
      )}
    </EditorScreen>
  );
}
