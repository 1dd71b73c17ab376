import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '../common/ScreenHeader';

type ViewerLayoutProps = PropsWithChildren<
  Pick<ComponentProps<typeof ScreenHeader>, 'title' | 'subtitle' | 'trailing'>
>;

export function ViewerLayout({ children, ...headerProps }: ViewerLayoutProps) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-black" style={{ paddingBottom: insets.bottom }}>
      <ScreenHeader variant="onBlack" {...headerProps} />
      {children}
    </View>
  );
}
