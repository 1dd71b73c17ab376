import { useTranslation } from '../../contexts/LanguageContext';
import { useZone, type ZoneReference } from '../../hooks/useZone';
import { findLinkedZone, hasConditionDegraded } from '../../utils/zoneComparison';
import { Badge } from '../common/Badge';

export function DegradationNotice(zoneReference: ZoneReference) {
  const { t } = useTranslation();
  const hasDegraded = useZone(zoneReference, (zone, { linkedReport }) =>
    hasConditionDegraded(findLinkedZone(zone, linkedReport?.zones ?? [])?.condition, zone.condition)
  );
  if (!hasDegraded) return null;

  return (
    <Badge
      tone="danger"
      icon="trending-down"
      label={t('capture.earlier.degraded')}
      className="self-start"
    />
  );
}
