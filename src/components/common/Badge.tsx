import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'primary', icon, className }: BadgeProps) {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TINT_CLASSES[tone],
        className
      )}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}
