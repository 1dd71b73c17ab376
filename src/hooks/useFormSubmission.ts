import { useNavigation } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useToast } from '../contexts/ToastContext';

interface FormMutation<Values> {
  status: MutationStatus;
  error: Error | null;
  mutate: (values: Values, options: { onSuccess: () => void }) => void;
}

export interface FormSubmission {
  error: Error | null;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
  submitForm: () => void;
}

/** Sends the values of `form` through `mutation`, then shows `successMessage` and goes back. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  mutation: FormMutation<NoInfer<Values>>,
  successMessage: string
): FormSubmission {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isSaving = mutation.status === 'pending' || mutation.status === 'success';

  function saveValues(values: Values) {
    // The keyboard's return key stays active while the button is busy.
    if (isSaving) return;
    mutation.mutate(values, {
      onSuccess: () => {
        showToast({ message: successMessage, tone: 'success' });
        navigation.goBack();
      },
    });
  }

  return {
    error: mutation.error,
    isSaving,
    hasUnsavedChanges: form.formState.isDirty && !isSaving,
    submitForm: () => void form.handleSubmit(saveValues)(),
  };
}
