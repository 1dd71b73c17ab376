import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** When set, the row is a radio button and shows a check mark while true. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron = false,
  isSelected,
  onPress,
}: ListRowProps) {
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2.5">
      {leading}
      <View className="flex-1">
        <Text weight="bold" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={26} color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="inputBorder" />}
    </View>
  );

  if (!onPress) return content;

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="active:opacity-60">
      {content}
    </Pressable>
  );
}
