import type { ReactElement } from 'react';

import { CURRENCY_PREFIX } from './inputPresets';
import { useMoneyInput, type MoneyInputOptions } from './useMoneyInput';
import type { FieldValidation } from '../../hooks/useFieldErrors';
import { TextField } from '../ui/TextField';

type Props = MoneyInputOptions & { label: string; hint?: string; validation: FieldValidation };

export function MoneyField({ label, hint, validation, ...moneyInputOptions }: Props): ReactElement {
  const { inputProps, livePreview } = useMoneyInput(moneyInputOptions);
  return (
    <TextField
      {...inputProps}
      label={label}
      prefix={CURRENCY_PREFIX}
      preview={livePreview}
      hint={hint}
      validation={validation}
    />
  );
}
