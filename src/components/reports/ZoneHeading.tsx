import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '../common/Text';

interface ZoneHeadingProps extends PropsWithChildren {
  name: string;
}

/** `children` are badges. They move to a second line beside a long name. */
export function ZoneHeading({ name, children }: ZoneHeadingProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <Text role="heading" weight="bold" className="max-w-full grow">
        {name}
      </Text>
      {children}
    </View>
  );
}
