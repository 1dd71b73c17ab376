import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  trailing?: ReactNode;
}

/** `children`, such as a progress bar or a button, go below the text. */
export function Banner({ tone, icon, title, message, trailing, children }: BannerProps) {
  return (
    <View
      aria-live="polite"
      className={clsx('gap-2.5 rounded-card px-3.5 py-3', TINT_CLASSES[tone])}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={26} color={tone} />
        <View className="flex-1">
          <Text weight="extrabold" color={tone}>
            {title}
          </Text>
          {!!message && (
            <Text variant="label" weight="semibold" color={tone}>
              {message}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
