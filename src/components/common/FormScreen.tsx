import type { PropsWithChildren } from 'react';

import { Button } from './Button';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { InlineError } from './InlineError';
import { OfflineNotice } from './OfflineNotice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { FormSubmission } from '../../hooks/useFormSubmission';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submission: FormSubmission;
}

export function FormScreen({ title, submission, children }: FormScreenProps) {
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
