import { Pressable } from 'react-native';

import { MAX_ZONES_PER_REPORT } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface AddZoneRowProps {
  zoneCount: number;
  onPress: () => void;
}

export function AddZoneRow({ zoneCount, onPress }: AddZoneRowProps) {
  const { t } = useTranslation();

  if (zoneCount >= MAX_ZONES_PER_REPORT) {
    return (
      <Text variant="caption" color="warning" className="px-5 pb-5 pt-2 text-center">
        {t('errors.local.zone_limit', { limit: MAX_ZONES_PER_REPORT })}
      </Text>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={t('capture.zone.add')}
      onPress={onPress}
      className="mx-5 mb-5 min-h-12 flex-row items-center justify-center gap-1.5 rounded-card border border-dashed border-primary active:opacity-60">
      <Icon name="add" color="primary" />
      <Text weight="bold" color="primary" className="shrink">
        {t('capture.zone.add')}
      </Text>
    </Pressable>
  );
}
