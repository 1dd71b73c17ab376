import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../common/Text';

interface SettingsIntroProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function SettingsIntro({ illustration, title, message }: SettingsIntroProps) {
  return (
    <View className="items-center gap-1 pb-2">
      {illustration}
      <Text variant="subheading" className="mt-2 w-full text-center">
        {title}
      </Text>
      <Text
        variant="label"
        weight="semibold"
        color="muted"
        className="w-full max-w-[300px] text-center">
        {message}
      </Text>
    </View>
  );
}
