import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useLocalReports } from '../../hooks/useLocalReports';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';

export function FailedReportsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedReportIds = useLocalReports((reports) =>
    reports.filter(({ status }) => status === 'failed').map(({ id }) => id)
  );
  if (failedReportIds.length === 0) return null;

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('history.queue.failed', { count: failedReportIds.length })}
      message={t('history.queue.failedMessage')}
      trailing={
        <Chip
          label={t('history.queue.openFailed')}
          onPress={() => navigation.navigate('ReportDetail', { reportId: failedReportIds[0] })}
        />
      }
    />
  );
}
