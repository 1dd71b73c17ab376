import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDraftEditor } from './useDraftEditor';
import { useConfirmReport } from './useDraftMutations';
import { useErrorToast } from './useErrorToast';
import { useServices } from '../contexts/ServicesContext';
import type { Signature } from '../types/api';
import type { RootStackParamList } from '../types/navigation';

/** The author's signature is stored in the draft. The client's locks the report and queues it. */
export function useSignatureSubmission({ reportId, signer }: RootStackParamList['Signature']) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showErrorToast = useErrorToast();
  const { setAuthorSignature } = useDraftEditor(reportId);
  const confirmation = useConfirmReport();
  // The mutation's `isPending` updates a tick later, which would let a double tap through.
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitSignature(signature: Signature) {
    setIsSubmitting(true);
    try {
      if (signer === 'author') {
        setAuthorSignature(signature);
        navigation.goBack();
      } else {
        await confirmation.mutateAsync({ reportId, signature });
        // History keeps its key, and with it its filters and scroll position.
        navigation.dispatch(({ routes: [{ key }] }) =>
          CommonActions.reset({
            index: 1,
            routes: [
              { key, name: 'History' },
              { name: 'ReportDetail', params: { reportId } },
            ],
          })
        );
      }
      haptics.playSuccess();
    } catch (error) {
      setIsSubmitting(false);
      showErrorToast(error);
    }
  }

  return { submitSignature, isSubmitting };
}
