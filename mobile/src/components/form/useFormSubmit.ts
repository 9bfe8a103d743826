import { useEffect, useRef, useState } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { ApiError, getErrorMessage } from '../../api/errors';
import { tError } from '../../i18n/errors';

interface FormSubmit {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** Validates and submits `form`. Field problems returned by the API are shown beside their fields. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmit {
  const { isSubmitting, isSubmitted, errors } = useFormState({ control: form.control });
  const [submitMessage, setSubmitMessage] = useState<string>();
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isInFlight = useRef(false);

  async function submitForm(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setSubmitMessage(undefined);
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      setSubmitMessage(getErrorMessage(error));
      const problems = error instanceof ApiError ? error.details : [];
      problems.forEach(({ field, problem }, index) =>
        form.setError(field as FieldPath<Values>, { message: problem }, { shouldFocus: index === 0 }),
      );
    }
    isInFlight.current = false;
  }

  const validationMessage = Object.keys(errors).length > 0 ? tError('validation_failed') : undefined;
  // `form.reset` clears `isSubmitted`, and with it the last submission's error.
  const errorMessage = (isSubmitted ? submitMessage : undefined) ?? validationMessage;

  // Neither VoiceOver nor TalkBack announces a view because of its `alert` role.
  useEffect(() => {
    if (errorMessage && !isSubmitting) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage, isSubmitting]);

  return { submitForm, isSubmitting, errorMessage };
}
