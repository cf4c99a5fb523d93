import type { ReactElement } from 'react';

import { Field } from './Field';
import { Input, type FramedInputProps } from './Input';
import { useFieldValidation } from '../../hooks/useFieldValidation';

type Props = Omit<FramedInputProps, 'validation'> & {
  preview?: string;
  hint?: string;
  errorMessage: string | undefined;
};

export function TextField({ preview, hint, errorMessage, ...inputProps }: Props): ReactElement {
  const validation = useFieldValidation(errorMessage);
  return (
    <Field
      label={inputProps.label}
      preview={preview}
      hint={hint}
      errorMessage={validation.errorMessage}
    >
      <Input {...inputProps} validation={validation} />
    </Field>
  );
}
