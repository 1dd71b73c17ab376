import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TINT_CLASSES, type Tone } from './tones';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps) {
  return (
    <View
      style={{ width: size, height: size }}
      className={clsx('items-center justify-center rounded-full', TINT_CLASSES[tone])}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
