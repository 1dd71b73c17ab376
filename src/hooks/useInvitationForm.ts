import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useErrorMessage } from './useErrorMessage';
import { useInviteMember } from './useTeam';
import { useTranslation } from '../contexts/LanguageContext';
import { useToast } from '../contexts/ToastContext';
import { isApiError } from '../utils/apiError';
import { emailFormSchema } from '../utils/validation';

export function useInvitationForm(onSent: () => void) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate, error, isPending, reset } = useInviteMember();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const isSeatLimitReached = isApiError(error, 'seat_limit_reached');

  const submitForm = form.handleSubmit(({ email }) => {
    if (isPending) return;
    mutate(email, {
      onSuccess: () => {
        onSent();
        form.reset();
        showToast({ message: t('team.invite.done', { email }), tone: 'success' });
      },
      // On a small phone, the seat prompt does not fit above the keyboard.
      onError: (refusal) => isApiError(refusal, 'seat_limit_reached') && Keyboard.dismiss(),
    });
  });

  return {
    control: form.control,
    submitForm,
    clearError: reset,
    isSending: isPending,
    isSeatLimitReached,
    errorMessage: error && !isSeatLimitReached ? getErrorMessage(error) : undefined,
  };
}
