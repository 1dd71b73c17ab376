import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { SHADOWS, TRANSITION_DURATION_MS } from '../../constants/theme';
import { useActiveToast, useToast } from '../../contexts/ToastContext';

// Keeps the header's buttons reachable while a toast shows.
const HEADER_CLEARANCE = 56;

const TOAST_APPEARANCES = {
  success: { icon: 'checkmark', tone: 'success' },
  error: { icon: 'alert', tone: 'danger' },
  info: { icon: 'information', tone: 'primary' },
} as const;

export function ToastHost() {
  const toast = useActiveToast();
  const { hideToast } = useToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const { message, tone = 'info', action } = toast;

  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
      <View
        style={SHADOWS.floating}
        className="flex-row items-center rounded-card border border-border bg-surface">
        <Pressable
          role="alert"
          onPress={hideToast}
          className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70">
          <IconCircle size={34} {...TOAST_APPEARANCES[tone]} />
          <Text variant="label" className="flex-1">
            {message}
          </Text>
        </Pressable>
        {action && (
          <Button
            variant="ghost"
            size="small"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 16, right: 16 },
});
