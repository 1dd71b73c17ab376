import type { FallbackProps } from 'react-error-boundary';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { useTranslation } from '../../contexts/LanguageContext';
import { IconIllustration } from '../illustrations/IconIllustration';

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        illustration={<IconIllustration icon="construct" tone="warning" />}
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button icon="refresh" label={t('common.actions.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
