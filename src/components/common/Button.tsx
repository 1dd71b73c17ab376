import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { SHADOWS } from '../../constants/theme';

const BORDER_RADIUS = 27;

const APPEARANCES = {
  primary: { backgroundClass: 'bg-primary-tint', color: 'white' },
  secondary: { backgroundClass: 'bg-primary-tint', color: 'primary' },
  danger: { backgroundClass: 'bg-danger-tint', color: 'danger' },
  ghost: { backgroundClass: 'bg-transparent', color: 'primary' },
  disabled: { backgroundClass: 'bg-border', color: 'muted' },
  disabledGhost: { backgroundClass: 'bg-transparent', color: 'muted' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'ghost';
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  disabled = false,
  isBusy = false,
  className,
}: ButtonProps) {
  const disabledAppearance = variant === 'ghost' ? 'disabledGhost' : 'disabled';
  const appearance = disabled ? disabledAppearance : variant;
  const { backgroundClass, color } = APPEARANCES[appearance];
  const isLarge = size === 'large';
  const iconSize = isLarge ? 21 : 18;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[{ borderRadius: BORDER_RADIUS }, appearance === 'primary' && SHADOWS.button]}
      className={clsx(
        'items-center justify-center py-1.5 active:opacity-70',
        isLarge ? 'min-h-[54px] px-5' : 'min-h-11 px-4',
        backgroundClass,
        className
      )}>
      {appearance === 'primary' && (
        <GradientFill direction="horizontal" borderRadius={BORDER_RADIUS} />
      )}
      <View
        className={clsx(
          'max-w-full flex-row items-center gap-2',
          isBusy ? 'opacity-0' : 'opacity-100'
        )}>
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text
          variant={isLarge ? 'subheading' : 'label'}
          weight="extrabold"
          color={color}
          className="shrink text-center">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
      </View>
      {isBusy && (
        <View className="absolute">
          <Spinner color={color} />
        </View>
      )}
    </Pressable>
  );
}
