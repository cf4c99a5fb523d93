import type { ReactElement } from 'react';

import { CURRENCY_PREFIX } from './inputPresets';
import { useMoneyInput, type MoneyInputOptions } from './useMoneyInput';
import { TextField } from '../ui/TextField';

type Props = MoneyInputOptions & { label: string; hint?: string; errorMessage: string | undefined };

export function MoneyField({
  label,
  hint,
  errorMessage,
  ...moneyInputOptions
}: Props): ReactElement {
  const { inputProps, livePreview } = useMoneyInput(moneyInputOptions);
  return (
    <TextField
      {...inputProps}
      label={label}
      prefix={CURRENCY_PREFIX}
      preview={livePreview}
      hint={hint}
      errorMessage={errorMessage}
    />
  );
}
