import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { SlideOverlay } from './SlideOverlay';
import { Text } from './Text';
import { useTranslation } from '../../contexts/LanguageContext';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  footer?: ReactNode;
  onClose: () => void;
  /** Open another sheet or a picker from here, not from `onClose`. */
  onClosed?: () => void;
}

/** A bottom sheet above the keyboard. `children` are mounted only while it is presented. */
export function Sheet({ title, footer, children, ...overlayProps }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <SlideOverlay edge="bottom" label={title} {...overlayProps}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 12 }]}>
        <View
          className="shrink rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2.5 pt-3.5">
            <Text role="heading" variant="heading" numberOfLines={3} className="flex-1">
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.actions.close')}
              onPress={overlayProps.onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName="gap-4 px-5 pb-4 pt-1">
            {children}
          </ScrollView>
          {!!footer && <View className="gap-2 px-5 pb-4 pt-1">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </SlideOverlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
});
