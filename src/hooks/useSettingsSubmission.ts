import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useToast } from '../contexts/ToastContext';

export interface SettingsSubmission {
  error: Error | null;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
  submitForm: () => void;
}

/** Sends the values of `form` through `mutation`, then shows `successMessage` and goes back. */
export function useSettingsSubmission<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  mutation: Pick<UseMutationResult<Result, Error, Values>, 'mutate' | 'status' | 'error'>,
  successMessage: string
): SettingsSubmission {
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
