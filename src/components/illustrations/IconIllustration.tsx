import { clsx } from 'clsx';
import { View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { Icon, type IconName } from '../common/Icon';
import { TINT_CLASSES, type Tone } from '../common/tones';

interface IconIllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** Two tilted sheets on a tinted disc, the front one carrying `icon`. */
export function IconIllustration({ icon, tone = 'primary' }: IconIllustrationProps) {
  return (
    <View
      aria-hidden
      className={clsx('h-36 w-36 items-center justify-center rounded-full', TINT_CLASSES[tone])}>
      <View className="absolute h-24 w-20 rotate-12 rounded-input border border-border bg-surface opacity-50" />
      <View
        style={SHADOWS.floating}
        className="h-24 w-20 -rotate-6 items-center justify-center gap-1.5 rounded-input border border-border bg-surface">
        <Icon name={icon} size={38} color={tone} />
        <View className="mt-1 h-1.5 w-12 rounded-full bg-border" />
        <View className="h-1.5 w-8 rounded-full bg-border" />
      </View>
    </View>
  );
}
