import type { Signature } from '../types/api';

export type Stroke = Signature['strokes'][number];
export type Point = Stroke[number];

/** The pad rebuilds the active stroke's path on each frame, so this bounds the work per frame. */
export const MAX_POINTS_PER_STROKE = 128;

const MIN_POINT_DISTANCE = 1;

function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Quadratic curves through the midpoints of the segments, as in the PDF. */
export function buildStrokePath(stroke: Stroke): string {
  'worklet';
  if (stroke.length === 0) return '';
  let path = `M${formatPoint(stroke[0])}`;
  for (let index = 1; index < stroke.length - 1; index++) {
    const midpoint = getMidpoint(stroke[index], stroke[index + 1]);
    path += `Q${formatPoint(stroke[index])} ${formatPoint(midpoint)}`;
  }
  return `${path}L${formatPoint(stroke[stroke.length - 1])}`;
}

/**
 * Appends `point` unless the finger has barely moved. A stroke that reaches MAX_POINTS_PER_STROKE
 * is split at a segment's midpoint, where both parts have the same tangent.
 */
export function extendStroke(
  stroke: Stroke,
  point: Point
): { activeStroke: Stroke; finishedStroke?: Stroke } {
  'worklet';
  const lastPoint = stroke.at(-1);
  if (!lastPoint) return { activeStroke: [point] };
  if (Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_DISTANCE) {
    return { activeStroke: stroke };
  }
  if (stroke.length < MAX_POINTS_PER_STROKE - 1) return { activeStroke: [...stroke, point] };
  const midpoint = getMidpoint(lastPoint, point);
  return { activeStroke: [midpoint, point], finishedStroke: [...stroke, midpoint] };
}

export function getStrokeBounds(strokes: Stroke[]) {
  const points = strokes.flat();
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}
