import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { describeFieldError } from '../lib/descriptions/describeFieldError';
import type { FieldErrors } from '../lib/form/fieldResult';
import type { MarketLocalizer } from '../lib/i18n/marketLocalizer';

export type FieldValidation = Readonly<{ errorMessage?: string; onBlur: () => void }>;

type FieldErrorDisplay<FieldName> = Readonly<{
  getValidation: (fieldName: FieldName) => FieldValidation;
  failedSubmitCount: number;
  /** Shows every error. */
  reportFailedSubmit: () => void;
}>;

/** Withholds a field's error until the user has left the field or submitted the form. */
export function useFieldErrors<FieldName extends string>(
  errors: FieldErrors<FieldName>,
  localizer: MarketLocalizer,
): FieldErrorDisplay<FieldName> {
  const [blurredFields, setBlurredFields] = useState<readonly FieldName[]>([]);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);

  return {
    getValidation(fieldName) {
      const isVisible = failedSubmitCount > 0 || blurredFields.includes(fieldName);
      const error = isVisible ? errors[fieldName] : undefined;
      return {
        errorMessage: error && describeFieldError(error, localizer),
        onBlur() {
          if (!isVisible) setBlurredFields([...blurredFields, fieldName]);
        },
      };
    },
    failedSubmitCount,
    reportFailedSubmit() {
      void notificationAsync(NotificationFeedbackType.Error);
      setFailedSubmitCount((count) => count + 1);
    },
  };
}
