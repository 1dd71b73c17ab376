import { View } from 'react-native';

import { PdfPreview } from './PdfPreview';
import { RecipientList } from './RecipientList';
import { RelatedReportsCard } from './RelatedReportsCard';
import { ReportFieldsCard } from './ReportFieldsCard';
import { SendStateBanner } from './SendStateBanner';
import { useTranslation } from '../../contexts/LanguageContext';
import { useIsOnline } from '../../contexts/useIsOnline';
import { useStartReport } from '../../hooks/useStartReport';
import type { LockedReport } from '../../types/reportContent';
import { isServerReport } from '../../utils/sendState';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface ReportOverviewProps {
  report: LockedReport;
}

/** Everything above the zones in Report detail. */
export function ReportOverview({ report }: ReportOverviewProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { startReport } = useStartReport();

  return (
    <View className="gap-4">
      <View className="gap-3">
        {!isOnline && isServerReport(report) && (
          <View className="flex-row items-center justify-center gap-1.5">
            <Icon name="cloud-offline" size={16} color="warning" />
            <Text variant="caption" color="warning" className="shrink">
              {t('reports.offline')}
            </Text>
          </View>
        )}
        <SendStateBanner report={report} />
        <PdfPreview report={report} />
        <RelatedReportsCard report={report} />
      </View>
      <Section title={t('reports.recipients.title')}>
        <RecipientList report={report} />
      </Section>
      <ListCard>
        <ListRow
          title={t('reports.actions.copy')}
          titleColor="primary"
          subtitle={t('reports.actions.copyHint')}
          leading={<IconCircle icon="copy-outline" />}
          hasChevron
          onPress={() => startReport({ sourceReportId: report.id })}
        />
      </ListCard>
      <Section title={t('reports.details.title')}>
        <ReportFieldsCard report={report} />
      </Section>
      <Section title={t('signing.review.sections.all')} />
    </View>
  );
}
