import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useChangeTeam, type TeamChange } from '../../hooks/useTeam';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface TeamChangeSheetProps {
  change: TeamChange;
  isVisible: boolean;
  onClose: () => void;
}

export function TeamChangeSheet({ change, isVisible, onClose }: TeamChangeSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error, reset } = useChangeTeam(({ type, targetName }) => {
    onClose();
    showToast({ message: t(`team.${type}.done`, { name: targetName }), tone: 'success' });
  });
  const { type, targetName: name } = change;

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t(`team.${type}.title`, { name })}
      message={t(`team.${type}.message`, { name })}
      confirmLabel={t(`team.${type}.confirm`)}
      variant={type === 'transferManagement' ? 'primary' : 'danger'}
      isBusy={isPending}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(change)}
      onClose={onClose}
      onClosed={reset}
    />
  );
}
