import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

type FormSubmit<Value> = Readonly<{
  failedSubmitCount: number;
  /** `value` is null for an invalid form. */
  submitForm: (value: Value | null) => void;
}>;

export function useFormSubmit<Value>(onValidSubmit: (value: Value) => void): FormSubmit<Value> {
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);

  function submitForm(value: Value | null): void {
    if (value !== null) return onValidSubmit(value);
    void notificationAsync(NotificationFeedbackType.Error);
    setFailedSubmitCount((count) => count + 1);
  }

  return { failedSubmitCount, submitForm };
}
