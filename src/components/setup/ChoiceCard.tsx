import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

const SIZE_STYLES = {
  large: { layoutClass: 'min-h-[90px] gap-1.5 rounded-card', iconSize: 32 },
  small: { layoutClass: 'min-h-12 flex-row gap-2 rounded-full', iconSize: 21 },
};

interface ChoiceCardProps {
  label: string;
  icon: IconName;
  size: keyof typeof SIZE_STYLES;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceCard({ label, icon, size, isSelected, onPress }: ChoiceCardProps) {
  const { layoutClass, iconSize } = SIZE_STYLES[size];
  const isCompact = useIsCompactLayout();
  const color = isSelected ? 'primary' : 'foreground';

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center justify-center py-2 active:opacity-70',
        layoutClass,
        isSelected ? 'border-2 border-primary bg-primary-tint' : 'border border-border bg-surface'
      )}>
      <Icon name={icon} size={iconSize} color={color} />
      <Text
        weight="bold"
        color={color}
        numberOfLines={1}
        variant={isCompact ? 'label' : 'body'}
        maxFontSizeMultiplier={1.15}
        className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
