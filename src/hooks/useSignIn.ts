import { useMutation } from '@tanstack/react-query';

import { useTranslation } from '../contexts/LanguageContext';
import { useApiClient, useSession } from '../contexts/SessionContext';
import { requestCode, verifyCredentials, type Credentials } from '../services/authService';

export function useRequestCode() {
  const apiClient = useApiClient();
  const { language } = useTranslation();
  return useMutation({ mutationFn: (email: string) => requestCode(apiClient, email, language) });
}

/** Signs the user in when the code or the password is correct. */
export function useVerifyCredentials() {
  const { apiClient, signIn } = useSession();
  return useMutation({
    mutationFn: async (credentials: Credentials) =>
      signIn(await verifyCredentials(apiClient, credentials)),
  });
}
