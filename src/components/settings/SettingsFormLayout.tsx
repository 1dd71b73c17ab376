import type { PropsWithChildren } from 'react';

import { OfflineNotice } from './OfflineNotice';
import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { SettingsSubmission } from '../../hooks/useSettingsSubmission';
import { Button } from '../common/Button';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { InlineError } from '../common/InlineError';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface SettingsFormLayoutProps extends PropsWithChildren {
  title: string;
  submission: SettingsSubmission;
}

export function SettingsFormLayout({ title, submission, children }: SettingsFormLayoutProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error, isSaving, hasUnsavedChanges, submitForm } = submission;

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          {error && <InlineError message={getErrorMessage(error)} />}
          <Button label={t('common.actions.save')} isBusy={isSaving} onPress={submitForm} />
        </>
      }>
      <OfflineNotice />
      {children}
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
