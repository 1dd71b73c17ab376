import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ToastHost } from './ToastHost';
import { DOUBLE_TAP_INTERVAL_MS, TRANSITION_DURATION_MS } from '../../constants/theme';

interface SlideOverlayProps extends PropsWithChildren {
  isVisible: boolean;
  edge: 'bottom' | 'left';
  label: string;
  onClose: () => void;
  /** Called once the native modal is gone. iOS cannot present another modal or a picker before. */
  onClosed?: () => void;
}

/**
 * A modal whose content slides in from `edge`. Android's back button calls `onClose`.
 * iOS refocuses the screen's input when a modal closes, so dismiss the keyboard before opening one.
 */
export function SlideOverlay({
  isVisible,
  edge,
  label,
  onClose,
  onClosed,
  children,
}: SlideOverlayProps) {
  const { width, height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const openedAtRef = useRef(0);
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) setIsPresented(true);

  const dismissModal = useEffectEvent(() => {
    setIsPresented(false);
    // Modal has no onDismiss event on Android.
    if (Platform.OS === 'android') onClosed?.();
  });

  useEffect(() => {
    if (!isPresented) return;
    progress.set(withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }));
    if (isVisible) return;
    Keyboard.dismiss();
    const timer = setTimeout(() => dismissModal(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isPresented, progress]);

  useEffect(() => {
    if (isVisible) openedAtRef.current = Date.now();
  }, [isVisible]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => {
    const hiddenFraction = 1 - progress.get();
    return {
      transform: [
        { translateX: edge === 'left' ? -width * hiddenFraction : 0 },
        { translateY: edge === 'bottom' ? height * hiddenFraction : 0 },
      ],
    };
  });

  function handleBackdropPress() {
    // An earlier press is the second half of a double tap on the button that opened the overlay.
    if (isVisible && Date.now() - openedAtRef.current >= DOUBLE_TAP_INTERVAL_MS) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="backdrop"
          onPress={handleBackdropPress}
          className="flex-1 bg-black/55"
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        // A second tap would repeat the action that closed the overlay.
        pointerEvents={isVisible ? 'box-none' : 'none'}
        style={[styles.content, contentStyle]}>
        {children}
      </Animated.View>
      {/* A modal covers the root's ToastHost. */}
      {isVisible && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
