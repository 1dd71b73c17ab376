import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. Laid out as a column. */
  footer?: ReactNode;
  /** When false, `children` fill the body without padding, as a virtualized list needs. */
  isScrollable?: boolean;
  /** Height kept visible below a focused field. The default fits its error message. */
  focusedFieldMargin?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  focusedFieldMargin = 48,
  refreshControl,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background">
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + focusedFieldMargin}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}>
          <View className="grow gap-4 px-5 pb-6 pt-3">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: insets.bottom }}>
            <View
              className="gap-2 px-5 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
