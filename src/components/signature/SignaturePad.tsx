import { memo, useCallback, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { INK_PROPS } from './inkProps';
import { SignatureGuide } from './SignatureGuide';
import { useTranslation } from '../../contexts/LanguageContext';
import { useStrokeGesture } from '../../hooks/useStrokeGesture';
import type { Signature } from '../../types/api';
import { buildStrokePath, type Stroke } from '../../utils/strokes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return <Path testID="signature-path" d={buildStrokePath(stroke)} {...INK_PROPS} />;
});

interface SignaturePadProps {
  signature: Signature;
  isEnabled: boolean;
  onChange: Dispatch<SetStateAction<Signature>>;
}

/** The pad only appends strokes. To clear it, change its `key` together with `signature`. */
export function SignaturePad({ signature, isEnabled, onChange }: SignaturePadProps) {
  const { t } = useTranslation();
  const { width, height, strokes } = signature;
  const addStroke = useCallback(
    (stroke: Stroke) =>
      onChange((current) => ({ ...current, strokes: [...current.strokes, stroke] })),
    [onChange]
  );
  const { gesture, livePathProps } = useStrokeGesture({
    width,
    height,
    isEnabled,
    renderedStrokeCount: strokes.length,
    onStrokeEnd: addStroke,
  });

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    onChange((current) => ({ ...current, width: layout.width, height: layout.height }));
  }

  return (
    <View className="flex-1 overflow-hidden rounded-card border border-border bg-white">
      <SignatureGuide isHintVisible={strokes.length === 0} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signing.pad.label')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={updateSize}>
          {/* Two layers, so that a frame repaints the live path alone. */}
          <Svg width={width} height={height} style={styles.layer}>
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
          </Svg>
          <Svg width={width} height={height} style={styles.layer}>
            <AnimatedPath animatedProps={livePathProps} {...INK_PROPS} />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
