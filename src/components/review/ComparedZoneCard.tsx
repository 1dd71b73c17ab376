import { memo } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { ReportType } from '../../types/api';
import type { ReportZone } from '../../types/reportContent';
import { getStageLabels } from '../../utils/reportStages';
import { hasConditionDegraded } from '../../utils/zoneComparison';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ZoneConditionBadge } from '../reports/ZoneConditionBadge';
import { ZoneContent } from '../reports/ZoneContent';
import { ZoneHeading } from '../reports/ZoneHeading';

function hasPhotos({ photos, pendingPhotos = [] }: ReportZone): boolean {
  return photos.length + pendingPhotos.length > 0;
}

interface ComparedZoneCardProps {
  reportId: string;
  type: ReportType;
  zone: ReportZone;
  linkedZone: ReportZone;
}

export const ComparedZoneCard = memo(function ComparedZoneCard({
  reportId,
  type,
  zone,
  linkedZone,
}: ComparedZoneCardProps) {
  const { t } = useTranslation();
  const stageLabels = getStageLabels(type, t);
  const columns = [
    { label: stageLabels.earlier, zone: linkedZone, isEarlier: true },
    { label: stageLabels.later, zone, isEarlier: false },
  ];

  return (
    <Card className="gap-2 p-3">
      <ZoneHeading name={zone.name}>
        {hasConditionDegraded(linkedZone.condition, zone.condition) && (
          <Badge tone="danger" icon="trending-down" label={t('reports.zone.worse')} />
        )}
      </ZoneHeading>
      {/* The headings share a row, so that the photos stay level when one heading wraps. */}
      <View className="flex-row gap-2.5">
        {columns.map((column) => (
          <View
            key={column.label}
            accessible
            className="flex-1 flex-row flex-wrap items-center justify-between gap-1 self-end">
            <Text variant="caption" color="muted" className="py-[3px]">
              {column.label}
            </Text>
            <ZoneConditionBadge zone={column.zone} />
          </View>
        ))}
      </View>
      <View className="flex-row gap-2.5">
        {columns.map(({ label, ...contentProps }) => (
          <View key={label} className="flex-1 gap-2">
            {!hasPhotos(contentProps.zone) && [zone, linkedZone].some(hasPhotos) && (
              <View className="aspect-[4/3] w-full items-center justify-center rounded-input bg-background">
                <Text variant="caption" color="muted">
                  {t('reports.zone.noPhoto')}
                </Text>
              </View>
            )}
            <ZoneContent reportId={reportId} layout="column" {...contentProps} />
          </View>
        ))}
      </View>
    </Card>
  );
});
