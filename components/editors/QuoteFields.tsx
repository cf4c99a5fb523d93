import type { ReactElement } from 'react';

import type { FormBinding } from '../../hooks/useEditorForm';
import type { FinderDraft, QuoteFieldName } from '../../lib/form/finders';
import { DownPaymentField } from '../form/DownPaymentField';
import { MoneyField } from '../form/MoneyField';
import { TermField } from '../form/TermField';
import { Typography } from '../ui/Typography';

type Props = { form: FormBinding<FinderDraft, QuoteFieldName> };

/** An offer as a shop quotes it: a price, and so many payments of so much. */
export function QuoteFields({ form }: Props): ReactElement {
  const { draft, localizer, updateDraft, getErrorMessage } = form;
  const { getText } = localizer;
  return (
    <>
      <Typography variant="body" color="textSecondary">
        {getText('finders.rateIntro')}
      </Typography>
      <MoneyField
        label={getText(`products.${draft.product}.amountLabel`)}
        localizer={localizer}
        text={draft.amountText}
        errorMessage={getErrorMessage('amount')}
        onChangeText={(amountText) => updateDraft({ amountText })}
      />
      {draft.product === 'MORTGAGE' && <DownPaymentField form={form} />}
      <TermField form={form} label={getText('finders.paymentCount')} />
      <MoneyField
        label={getText('finders.quotedInstallment')}
        hint={getText('finders.quotedInstallmentHint')}
        localizer={localizer}
        text={draft.paymentText}
        errorMessage={getErrorMessage('payment')}
        onChangeText={(paymentText) => updateDraft({ paymentText })}
      />
    </>
  );
}
