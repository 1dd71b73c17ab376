import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ColorName } from '../../constants/theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  disabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        disabled ? 'opacity-40' : 'opacity-100',
        className
      )}>
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
