import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface DrawerItemProps {
  label: string;
  icon: IconName;
  isActive?: boolean;
  onPress: () => void;
}

export function DrawerItem({ label, icon, isActive = false, onPress }: DrawerItemProps) {
  const color = isActive ? 'primary' : 'foreground';

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[54px] flex-row items-center gap-4 rounded-full px-4 active:opacity-60',
        isActive ? 'bg-primary-tint' : 'bg-surface'
      )}>
      <Icon name={icon} size={24} color={color} />
      <Text weight="bold" color={color} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
