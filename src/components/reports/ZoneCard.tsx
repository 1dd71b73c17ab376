import { memo } from 'react';

import { ZoneConditionBadge } from './ZoneConditionBadge';
import { ZoneContent } from './ZoneContent';
import { ZoneHeading } from './ZoneHeading';
import { useTranslation } from '../../contexts/LanguageContext';
import type { ReportZone } from '../../types/reportContent';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

const CHANGE_APPEARANCES = {
  added: { tone: 'primary', icon: 'add-circle' },
  removed: { tone: 'muted', icon: 'remove-circle' },
} as const;

interface ZoneCardProps {
  reportId: string;
  zone: ReportZone;
  /** A removed zone is the linked report's. */
  change?: keyof typeof CHANGE_APPEARANCES;
}

export const ZoneCard = memo(function ZoneCard({ reportId, zone, change }: ZoneCardProps) {
  const { t } = useTranslation();
  const isRemoved = change === 'removed';

  return (
    <Card className="gap-2 p-3">
      <ZoneHeading name={zone.name}>
        {change && <Badge label={t(`reports.zone.${change}`)} {...CHANGE_APPEARANCES[change]} />}
        {!isRemoved && <ZoneConditionBadge zone={zone} />}
      </ZoneHeading>
      <ZoneContent reportId={reportId} zone={zone} isEarlier={isRemoved} />
    </Card>
  );
});
