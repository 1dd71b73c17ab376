import { FlatList, View } from 'react-native';

import { ReportOverview } from './ReportOverview';
import { ZoneCard } from './ZoneCard';
import { ZONE_LIST_PROPS } from './zoneListProps';
import { useTranslation } from '../../contexts/LanguageContext';
import { useRefreshReport } from '../../hooks/useRefreshReport';
import type { LockedReport, ReportZone } from '../../types/reportContent';
import { isBlank } from '../../utils/text';
import { Card } from '../common/Card';
import { PullToRefresh } from '../common/PullToRefresh';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface ReportDetailListProps {
  report: LockedReport;
}

export function ReportDetailList({ report }: ReportDetailListProps) {
  const { t } = useTranslation();
  const refreshReport = useRefreshReport(report.id);

  return (
    <FlatList<ReportZone>
      {...ZONE_LIST_PROPS}
      data={report.zones}
      keyExtractor={(zone) => zone.id}
      renderItem={({ item: zone }) => (
        <View className="pb-1 pt-2">
          <ZoneCard reportId={report.id} zone={zone} />
        </View>
      )}
      refreshControl={<PullToRefresh onRefresh={refreshReport} />}
      ListHeaderComponent={<ReportOverview report={report} />}
      ListFooterComponent={
        isBlank(report.generalComment) ? undefined : (
          <View className="pt-3">
            <Section title={t('signing.review.commentLabel')}>
              <Card className="p-3">
                <Text>{report.generalComment.trim()}</Text>
              </Card>
            </Section>
          </View>
        )
      }
    />
  );
}
