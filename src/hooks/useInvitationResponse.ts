import { useMutation } from '@tanstack/react-query';

import { useErrorMessage } from './useErrorMessage';
import { useAccount } from '../contexts/AccountContext';
import { useTranslation } from '../contexts/LanguageContext';
import { useUserSession } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';
import { queryKeys } from '../services/queryKeys';
import { acceptInvitation, declineInvitation } from '../services/teamService';
import type { ReceivedInvitation } from '../types/api';
import { isApiError } from '../utils/apiError';

/** Accepting an invitation also switches to the team's workspace. */
export function useInvitationResponse({ id, inviterName }: ReceivedInvitation) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { apiClient, queryClient } = useUserSession();
  const { switchWorkspace } = useAccount();

  return useMutation({
    mutationFn: (response: 'accepted' | 'declined') =>
      response === 'accepted'
        ? acceptInvitation(apiClient, id).then(switchWorkspace)
        : declineInvitation(apiClient, id),
    onSuccess: (_data, response) =>
      showToast({ message: t(`team.received.${response}`), tone: 'success' }),
    onError: (error) => {
      const hasNoSeat =
        isApiError(error, 'seat_limit_reached') || isApiError(error, 'team_plan_required');
      const message = hasNoSeat
        ? t('team.received.noSeat', { inviterName })
        : getErrorMessage(error);
      showToast({ message, tone: 'error' });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.account }),
  });
}
