import { createContext, useContext, useState } from 'react';

/** True once the enclosing form has been submitted with an error. */
export const HasFailedSubmitContext = createContext(false);

export type FieldValidation = Readonly<{ errorMessage?: string; onBlur: () => void }>;

/** Withholds `errorMessage` until the user has left the field or submitted the form. */
export function useFieldValidation(errorMessage: string | undefined): FieldValidation {
  const [wasBlurred, setWasBlurred] = useState(false);
  const isVisible = useContext(HasFailedSubmitContext) || wasBlurred;
  return { errorMessage: isVisible ? errorMessage : undefined, onBlur: () => setWasBlurred(true) };
}
