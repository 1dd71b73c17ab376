import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { IconIllustration } from '../illustrations/IconIllustration';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      illustration={<IconIllustration icon="cloud-offline" tone="warning" />}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.actions.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
