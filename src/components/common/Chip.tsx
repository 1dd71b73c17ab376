import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When set, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
  color?: 'foreground' | 'primary';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  color = isSelected ? 'primary' : 'foreground',
  accessibilityLabel = label,
}: ChipProps) {
  return (
    // The vertical padding extends the 36-point pill to a 44-point touch target.
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-[280px] py-1 active:opacity-60">
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface'
        )}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}
