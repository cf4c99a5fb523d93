import type { ReactElement } from 'react';

import { Field } from './Field';
import { Input, type FramedInputProps } from './Input';

type Props = FramedInputProps & { preview?: string; hint?: string };

export function TextField({ preview, hint, ...inputProps }: Props): ReactElement {
  return (
    <Field
      label={inputProps.label}
      preview={preview}
      hint={hint}
      errorMessage={inputProps.validation?.errorMessage}
    >
      <Input {...inputProps} />
    </Field>
  );
}
