import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { CaptureSource } from '../../types/api';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const SOURCE_ICONS = { camera: 'camera', library: 'images' } as const;

interface PhotoSourceButtonProps {
  source: CaptureSource;
  isCompact: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PhotoSourceButton({
  source,
  isCompact,
  disabled,
  onPress,
}: PhotoSourceButtonProps) {
  const { t } = useTranslation();
  const label = t(`capture.photos.${source}`);
  const color = disabled ? 'muted' : 'primary';

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'min-h-14 min-w-[60px] grow items-center justify-center rounded-input px-1.5 active:opacity-70',
        isCompact ? 'gap-0' : 'basis-0 flex-row gap-2',
        disabled ? 'bg-border' : 'bg-primary-tint'
      )}>
      <Icon name={SOURCE_ICONS[source]} color={color} />
      <Text variant={isCompact ? 'badge' : 'subheading'} color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
