import { useNavigation } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useToast } from '../contexts/ToastContext';

interface FormMutation<Values> {
  status: MutationStatus;
  error: Error | null;
  mutate: (values: Values) => void;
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
  const isSaved = mutation.status === 'success';
  const isSaving = mutation.status === 'pending' || isSaved;

  // Not in `onSuccess`, which can run before a render has disabled the discard guard.
  useEffect(() => {
    if (!isSaved) return;
    showToast({ message: successMessage, tone: 'success' });
    navigation.goBack();
  }, [isSaved, navigation, showToast, successMessage]);

  function saveValues(values: Values) {
    // The keyboard's return key stays active while the button is busy.
    if (!isSaving) mutation.mutate(values);
  }

  return {
    error: mutation.error,
    isSaving,
    hasUnsavedChanges: form.formState.isDirty && !isSaving,
    submitForm: () => void form.handleSubmit(saveValues)(),
  };
}
