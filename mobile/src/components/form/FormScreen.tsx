import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { tCommon } from '../../i18n/messages/common';
import { showToast } from '../../store/toast';
import { Button } from '../Button';
import type { HeaderProps } from '../Header';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { DeleteButton, type Deletion } from './DeleteButton';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmit } from './useFormSubmit';

interface Props<Values extends FieldValues, Output, Result> extends HeaderProps {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => Promise<Result>;
  /** Navigate here, not in `onSubmit`: the discard guard is off by then. Defaults to a toast and going back. */
  onSuccess?: (result: Result) => void;
  submitLabel?: string;
  /** Disables the submit button for this long after the form mounts. */
  submitDelayMs?: number;
  successMessage?: string;
  /** Shown above the submit button. */
  summary?: ReactNode;
  deletion?: Deletion;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output, Result>(
  props: Props<Values, Output, Result>,
): ReactNode {
  const {
    form,
    onSubmit,
    onSuccess,
    submitLabel = tCommon('save'),
    submitDelayMs = 0,
    successMessage,
    summary,
    deletion,
    children,
    ...header
  } = props;
  const navigation = useNavigation();
  const { dirtyFields } = useFormState({ control: form.control });
  // `isDirty` is also true when a field that has no default value is merely registered.
  const disableGuard = useDiscardGuard(Object.keys(dirtyFields).length > 0);
  const [isSubmitDisabled, setIsSubmitDisabled] = useState(submitDelayMs > 0);

  useEffect(() => {
    if (!isSubmitDisabled) return;
    const timer = setTimeout(() => setIsSubmitDisabled(false), submitDelayMs);
    return () => clearTimeout(timer);
  }, [isSubmitDisabled, submitDelayMs]);

  function closeScreen(toastMessage: string): void {
    disableGuard();
    showToast(toastMessage);
    navigation.goBack();
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    const result = await onSubmit(values);
    if (!onSuccess) return closeScreen(successMessage ?? tCommon('saved'));
    disableGuard();
    onSuccess(result);
  });

  return (
    <Screen
      {...header}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          {summary}
          <Button
            label={submitLabel}
            disabled={isSubmitDisabled}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      {deletion && <DeleteButton {...deletion} onDeleted={() => closeScreen(tCommon('deleted'))} />}
    </Screen>
  );
}
