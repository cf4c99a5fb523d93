import type { ReactElement } from 'react';

import { DownPaymentField } from './DownPaymentField';
import { MainAmountField } from './MainAmountField';
import { MoneyField } from './MoneyField';
import { RateField } from './RateField';
import { TermField } from './TermField';
import type { FormBinding } from '../../hooks/useEditorForm';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import type { SimulationDraft } from '../../lib/form/simulationDraft';
import type { DraftFieldName } from '../../lib/form/validateDraft';
import { isColombianMortgage } from '../../lib/simulation/usuryStatus';
import { Columns } from '../ui/Columns';
import { DateField } from '../ui/DateField';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

type Props = { form: FormBinding<SimulationDraft, DraftFieldName> };

export function OfferFields({ form }: Props): ReactElement {
  const { draft, localizer, updateDraft, getValidation } = form;
  const { getText } = localizer;
  const { pushRoute } = useScreenRouter();
  const hasInstallments = draft.product !== 'SINGLE_CARD';

  return (
    <>
      <MainAmountField
        form={form}
        action={
          hasInstallments && (
            <TextButton
              label={getText('finders.amountTitle')}
              onPress={() => pushRoute('/amount-finder')}
            />
          )
        }
      />
      {draft.product === 'MORTGAGE' && <DownPaymentField form={form} />}
      {hasInstallments && (
        <>
          <RateField
            form={form}
            label={getText('form.rate')}
            marketCode={draft.marketCode}
            note={isColombianMortgage(draft) ? getText('form.pesosNotUvr') : undefined}
            action={
              <TextButton
                label={getText('finders.rateTitle')}
                onPress={() => pushRoute('/rate-finder')}
              />
            }
          />
          <TermField form={form} label={getText('form.term')} />
        </>
      )}
      {draft.product === 'CASH_ADVANCE' && (
        <MoneyField
          label={getText('form.advanceFee')}
          hint={getText('form.advanceFeeHint')}
          localizer={localizer}
          text={draft.advanceFeeText}
          validation={getValidation('advanceFee')}
          onChangeText={(advanceFeeText) => updateDraft({ advanceFeeText })}
        />
      )}
      <Columns minWidths={[170, 156]} hasLabels>
        <TextField
          label={getText('form.name')}
          value={draft.name}
          selectTextOnFocus
          validation={getValidation('name')}
          onChangeText={(name) => updateDraft({ name })}
        />
        <DateField
          label={getText('form.startDate')}
          value={draft.startDate}
          onChange={(startDate) => updateDraft({ startDate })}
        />
      </Columns>
    </>
  );
}
