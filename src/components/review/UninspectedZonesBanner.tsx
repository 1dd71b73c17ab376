import { useNavigation } from '@react-navigation/native';

import { ChipBanner } from './ChipBanner';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraft } from '../../hooks/useLocalReports';
import { listUninspectedZones } from '../../utils/review';
import { Chip } from '../common/Chip';

interface UninspectedZonesBannerProps {
  reportId: string;
}

export function UninspectedZonesBanner({ reportId }: UninspectedZonesBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zones = useDraft(reportId, listUninspectedZones);
  if (!zones?.length) return null;

  return (
    <ChipBanner
      icon="eye-off"
      title={t('signing.review.uninspectedCount', { count: zones.length })}>
      {zones.map(({ id, name }) => (
        <Chip
          key={id}
          icon="camera-outline"
          label={name}
          accessibilityLabel={t('signing.review.inspectZone', { zoneName: name })}
          onPress={() => navigation.navigate('ZoneCapture', { reportId, zoneId: id })}
        />
      ))}
    </ChipBanner>
  );
}
