import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

/** One scrolling line of chips. It extends over its parent's gutter to the screen edges. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5">
        {children}
      </ScrollView>
    </View>
  );
}
