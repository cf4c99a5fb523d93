import { useState } from 'react';

import { getValueOrNull } from '../../lib/form/fieldResult';
import { parseAmount } from '../../lib/form/parseAmount';
import type { MarketLocalizer } from '../../lib/i18n/marketLocalizer';
import type { InputProps } from '../ui/Input';

export type MoneyInputOptions = {
  text: string;
  localizer: MarketLocalizer;
  onChangeText: (text: string) => void;
};

type MoneyInput = {
  inputProps: Omit<InputProps, 'label'> & { value: string };
  /** The parsed amount with its groups, while the user is typing. */
  livePreview: string | undefined;
};

/**
 * Displays `text` with group separators when blurred, and without them on focus.
 * Typed text is never rewritten: on a phone that flickers and moves the caret.
 */
export function useMoneyInput({ text, localizer, onChangeText }: MoneyInputOptions): MoneyInput {
  const [editedText, setEditedText] = useState<string | null>(null);
  const amount = getValueOrNull(parseAmount(text));
  const isEditing = editedText !== null;

  return {
    inputProps: {
      value: editedText ?? (amount === null ? text : localizer.formatExactAmount(amount)),
      placeholder: '0',
      inputMode: 'decimal',
      onFocus: () => setEditedText(amount === null ? text : localizer.formatAmountInput(amount)),
      onBlur: () => setEditedText(null),
      onChangeText(typedText) {
        setEditedText(typedText);
        onChangeText(typedText);
      },
    },
    livePreview: isEditing && amount !== null ? localizer.formatExactMoney(amount) : undefined,
  };
}
