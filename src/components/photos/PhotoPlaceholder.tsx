import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';

interface PhotoPlaceholderProps {
  isImporting: boolean;
}

export function PhotoPlaceholder({ isImporting }: PhotoPlaceholderProps) {
  const { t } = useTranslation();

  return (
    <View className="items-center rounded-card border border-dashed border-input-border bg-surface px-5 py-7">
      <IconCircle icon={isImporting ? 'hourglass-outline' : 'camera-outline'} size={64} />
      <Text variant="subheading" className="mt-3 text-center">
        {t(isImporting ? 'capture.photos.importing' : 'capture.photos.none')}
      </Text>
      <Text
        variant="label"
        weight="semibold"
        color="muted"
        className="mt-1 max-w-[240px] text-center">
        {t('capture.photos.emptyMessage')}
      </Text>
    </View>
  );
}
