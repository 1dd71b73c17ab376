import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { ReportType } from '../../types/api';
import type { ReportZone } from '../../types/reportContent';
import { getStageLabels } from '../../utils/reportStages';
import { hasConditionDegraded } from '../../utils/zoneComparison';
import { isZoneInspected } from '../../utils/zoneProgress';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ConditionBadge } from '../common/ConditionBadge';
import { Text } from '../common/Text';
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
  const placeholderSizeClass = [zone, linkedZone].some(hasPhotos) ? 'aspect-[4/3]' : 'py-3';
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
            className="flex-1 flex-row flex-wrap content-start items-center justify-between gap-1">
            <Text variant="caption" color="muted" className="py-[3px]">
              {column.label}
            </Text>
            {column.zone.condition && <ConditionBadge condition={column.zone.condition} />}
          </View>
        ))}
      </View>
      <View className="flex-row gap-2.5">
        {columns.map(({ label, ...contentProps }) => (
          <View key={label} className="flex-1 gap-2">
            {!hasPhotos(contentProps.zone) && (
              <View
                className={clsx(
                  'w-full items-center justify-center rounded-input bg-background',
                  placeholderSizeClass
                )}>
                <Text variant="caption" color="muted">
                  {t(
                    `reports.zone.${isZoneInspected(contentProps.zone) ? 'noPhoto' : 'notInspected'}`
                  )}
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
