import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
}

export function Section({ title, children }: SectionProps) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
