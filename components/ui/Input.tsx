import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Typography } from './Typography';
import { TEXT_STYLES } from '../../constants/theme';
import type { FieldValidation } from '../../hooks/useFieldValidation';
import { usePalette } from '../../hooks/usePalette';

// A lineHeight moves the text of an iOS TextInput off centre.
const { fontFamily, fontSize } = TEXT_STYLES.control;

export type InputProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  validation?: FieldValidation;
  onFocus?: () => void;
  onBlur?: () => void;
};

/** A TextInput in the app's colours, without a frame. */
export function BaseInput({
  label,
  validation,
  style,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const palette = usePalette();

  function handleBlur(): void {
    onBlur?.();
    // An empty `value` is validated on submit, not on blur.
    if (inputProps.value) validation?.onBlur();
  }

  return (
    <TextInput
      aria-label={label}
      accessibilityHint={validation?.errorMessage}
      autoComplete="off"
      autoCorrect={false}
      placeholderTextColor={palette.textTertiary}
      cursorColor={palette.textPrimary}
      {...inputProps}
      style={[{ color: palette.textPrimary, padding: 0 }, style]}
      onBlur={handleBlur}
    />
  );
}

/** A unit beside an input's text. */
export function InputUnit({ children }: { children: string }): ReactElement {
  return (
    <Typography aria-hidden variant="row" color="textTertiary">
      {children}
    </Typography>
  );
}

export type FramedInputProps = InputProps & { prefix?: ReactNode; suffix?: ReactNode };

export function Input({
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-textPrimary' : 'border-border';
  return (
    <View
      className={clsx(
        'min-h-control flex-row items-center gap-2 rounded-field border bg-surface px-3.5',
        inputProps.validation?.errorMessage ? 'border-danger' : validBorder,
      )}
    >
      {prefix}
      <BaseInput
        {...inputProps}
        style={{ fontFamily, fontSize, flex: 1, minWidth: 0, alignSelf: 'stretch' }}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
      />
      {suffix}
    </View>
  );
}
