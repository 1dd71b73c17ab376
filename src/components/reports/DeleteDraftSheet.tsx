import { StackActions, useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteDraft } from '../../hooks/useDraftMutations';
import { useErrorToast } from '../../hooks/useErrorToast';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteDraftSheetProps {
  reportId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Deletes the draft once confirmed, and returns to History. */
export function DeleteDraftSheet({ reportId, isVisible, onClose }: DeleteDraftSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const deletion = useDeleteDraft();

  // The deletion unmounts this sheet, which would drop the callbacks of `mutate`.
  async function deleteDraft() {
    onClose();
    try {
      await deletion.mutateAsync(reportId);
      navigation.dispatch(StackActions.popToTop());
      showToast({ message: t('reports.deleteDraft.done') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('reports.deleteDraft.title')}
      message={t('reports.deleteDraft.message')}
      confirmLabel={t('reports.deleteDraft.confirm')}
      isBusy={deletion.isPending}
      onConfirm={deleteDraft}
      onClose={onClose}
    />
  );
}
