import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { getInitials } from '../../utils/text';

const SIZE_STYLES = {
  small: { sizeClass: 'h-11 w-11', textVariant: 'body' },
  medium: { sizeClass: 'h-14 w-14', textVariant: 'heading' },
  large: { sizeClass: 'h-20 w-20', textVariant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZE_STYLES;
  variant?: 'tinted' | 'white';
}

export function Avatar({ name, size = 'small', variant = 'tinted' }: AvatarProps) {
  const { sizeClass, textVariant } = SIZE_STYLES[size];
  const isTinted = variant === 'tinted';

  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        sizeClass,
        isTinted ? 'bg-primary-tint' : 'bg-white'
      )}>
      <Text
        variant={textVariant}
        weight="extrabold"
        color={isTinted ? 'primary' : 'gradientStart'}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
