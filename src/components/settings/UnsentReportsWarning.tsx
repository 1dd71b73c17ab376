import { useTranslation } from '../../contexts/LanguageContext';
import { useUnsentReportCount } from '../../hooks/useLocalReports';
import { Banner } from '../common/Banner';

interface UnsentReportsWarningProps {
  message: string;
}

export function UnsentReportsWarning({ message }: UnsentReportsWarningProps) {
  const { t } = useTranslation();
  const reportCount = useUnsentReportCount();
  if (reportCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('settings.unsentReports', { count: reportCount })}
      message={message}
    />
  );
}
