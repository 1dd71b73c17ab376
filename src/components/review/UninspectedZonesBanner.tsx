import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useDraft } from '../../hooks/useLocalReports';
import { listUninspectedZones } from '../../utils/review';
import { Banner } from '../common/Banner';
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
    <Banner
      tone="warning"
      icon="eye-off"
      title={t('signing.review.uninspectedCount', { count: zones.length })}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-3.5 -my-1"
        contentContainerClassName="gap-2 px-3.5">
        {zones.map(({ id, name }) => (
          <Chip
            key={id}
            icon="camera-outline"
            label={name}
            accessibilityLabel={t('signing.review.inspectZone', { zoneName: name })}
            onPress={() => navigation.navigate('ZoneCapture', { reportId, zoneId: id })}
          />
        ))}
      </ScrollView>
    </Banner>
  );
}
