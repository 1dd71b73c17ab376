import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useCreditCheck } from './useCreditBalance';

/** `runWithCredit` runs `action` when a credit is available, and opens Plans otherwise. */
export function useCreditGuard() {
  const navigation = useNavigation();
  const creditCheck = useMutation({ mutationFn: useCreditCheck() });

  function runWithCredit(action: () => void) {
    creditCheck.mutate(undefined, {
      onSuccess: (hasCredit) =>
        hasCredit ? action() : navigation.navigate('Plans', { reason: 'insufficient_credits' }),
    });
  }

  return { runWithCredit, isCheckingCredit: creditCheck.isPending };
}
