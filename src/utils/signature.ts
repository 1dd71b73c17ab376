import type { Stroke } from './strokes';
import { MAX_SIGNATURE_POINTS } from '../constants/limits';
import type { Signature } from '../types/api';

// A tap moves the finger by a few points, so a dot is any stroke smaller than this.
const MIN_STROKE_EXTENT = 8;

function isDot(stroke: Stroke): boolean {
  return stroke.every(
    (point) => Math.hypot(point.x - stroke[0].x, point.y - stroke[0].y) < MIN_STROKE_EXTENT
  );
}

export function isSignatureEmpty({ strokes }: Pick<Signature, 'strokes'>): boolean {
  return strokes.every(isDot);
}

/** Halves the sampling rate until the strokes fit, so that a long signature keeps its whole shape. */
function limitPointCount(strokes: Stroke[]): Stroke[] {
  // Halving keeps both ends of each stroke, which bounds the number of strokes.
  let sampledStrokes = strokes.slice(0, MAX_SIGNATURE_POINTS / 2);
  while (sampledStrokes.flat().length > MAX_SIGNATURE_POINTS) {
    sampledStrokes = sampledStrokes.map((stroke) =>
      stroke.filter((_point, index) => index % 2 === 0 || index === stroke.length - 1)
    );
  }
  return sampledStrokes;
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Bounds the signature's point count and JSON size. */
export function normalizeSignature({ width, height, strokes }: Signature): Signature {
  return {
    width: Math.ceil(width),
    height: Math.ceil(height),
    strokes: limitPointCount(strokes.filter((stroke) => stroke.length > 0)).map((stroke) =>
      stroke.map(({ x, y }) => ({ x: roundCoordinate(x), y: roundCoordinate(y) }))
    ),
  };
}
