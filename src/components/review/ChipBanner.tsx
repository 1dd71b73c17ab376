import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { Banner } from '../common/Banner';
import type { IconName } from '../common/Icon';

interface ChipBannerProps extends PropsWithChildren {
  icon: IconName;
  title: string;
}

/** A warning above one scrolling line of chips. */
export function ChipBanner({ icon, title, children }: ChipBannerProps) {
  return (
    <Banner tone="warning" icon={icon} title={title}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-3.5 -my-1"
        contentContainerClassName="gap-2 px-3.5">
        {children}
      </ScrollView>
    </Banner>
  );
}
