import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { buildStrokePath, extendStroke, type Point, type Stroke } from '../utils/strokes';

interface StrokeGestureOptions {
  width: number;
  height: number;
  isEnabled: boolean;
  renderedStrokeCount: number;
  /** Must be stable: a new function rebuilds the gesture. */
  onStrokeEnd: (stroke: Stroke) => void;
}

/**
 * Tracks the finger on the UI thread. `livePathProps` draws the active stroke and each finished
 * stroke that React has not rendered yet, so a busy JavaScript thread never delays the line.
 */
export function useStrokeGesture({
  width,
  height,
  isEnabled,
  renderedStrokeCount,
  onStrokeEnd,
}: StrokeGestureOptions) {
  const activeStroke = useSharedValue<Stroke>([]);
  const finishedPaths = useSharedValue<string[]>([]);
  const firstLivePathIndex = useSharedValue(0);

  useEffect(() => {
    firstLivePathIndex.set(renderedStrokeCount);
  }, [firstLivePathIndex, renderedStrokeCount]);

  const gesture = useMemo(() => {
    function finishStroke(stroke: Stroke) {
      'worklet';
      finishedPaths.set([...finishedPaths.get(), buildStrokePath(stroke)]);
      scheduleOnRN(onStrokeEnd, stroke);
    }

    function addPoint({ x, y }: Point) {
      'worklet';
      const point = { x: clamp(x, 0, width), y: clamp(y, 0, height) };
      const result = extendStroke(activeStroke.get(), point);
      if (result.finishedStroke) finishStroke(result.finishedStroke);
      activeStroke.set(result.activeStroke);
    }

    function finishActiveStroke() {
      'worklet';
      finishStroke(activeStroke.get());
      activeStroke.set([]);
    }

    return Gesture.Pan()
      .withTestId('signature-stroke')
      .enabled(isEnabled)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(addPoint)
      .onStart(addPoint)
      .onUpdate(addPoint)
      .onFinalize(finishActiveStroke);
  }, [activeStroke, finishedPaths, width, height, isEnabled, onStrokeEnd]);

  const livePathProps = useAnimatedProps(() => {
    const livePaths = finishedPaths.get().slice(firstLivePathIndex.get());
    return { d: livePaths.join('') + buildStrokePath(activeStroke.get()) };
  });

  return { gesture, livePathProps };
}
