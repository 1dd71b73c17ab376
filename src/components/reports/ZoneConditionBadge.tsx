import { useTranslation } from '../../contexts/LanguageContext';
import type { ReportZone } from '../../types/reportContent';
import { isZoneInspected } from '../../utils/zoneProgress';
import { Badge } from '../common/Badge';
import { ConditionBadge } from '../common/ConditionBadge';

interface ZoneConditionBadgeProps {
  zone: ReportZone;
}

/** No condition is assumed: an inspected zone without one has no badge. */
export function ZoneConditionBadge({ zone }: ZoneConditionBadgeProps) {
  const { t } = useTranslation();
  if (zone.condition) return <ConditionBadge condition={zone.condition} />;
  if (isZoneInspected(zone)) return null;

  return <Badge tone="muted" label={t('reports.zone.notInspected')} />;
}
