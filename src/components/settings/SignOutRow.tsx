import { useState } from 'react';

import { SettingsRow } from './SettingsRow';
import { UnsentReportsWarning } from './UnsentReportsWarning';
import { useTranslation } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { useUnsentReportCount } from '../../hooks/useLocalReports';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const hasUnsentReports = useUnsentReportCount() > 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        tone="muted"
        title={t('settings.signOut.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        variant={hasUnsentReports ? 'danger' : 'primary'}
        confirmLabel={t(
          hasUnsentReports ? 'settings.signOut.confirmWithUnsent' : 'settings.signOut.action'
        )}
        onConfirm={signOut}
        onClose={() => setIsSheetVisible(false)}>
        <UnsentReportsWarning message={t('settings.signOut.unsentWarning')} />
      </ConfirmSheet>
    </>
  );
}
