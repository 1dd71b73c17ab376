import type { ImageSize } from './imageSize';
import type { DamageMarker } from '../types/api';

// The PDF draws its rings with the same radius.
const RADIUS_FRACTION_OF_LONG_EDGE = 0.06;
const MIN_TOUCH_RADIUS = 22;

export interface MarkedImage extends ImageSize {
  damageMarkers: DamageMarker[];
}

interface Point {
  x: number;
  y: number;
}

export function getMarkerRadius({ width, height }: ImageSize): number {
  return Math.max(width, height) * RADIUS_FRACTION_OF_LONG_EDGE;
}

/**
 * Returns the markers after a tap at `point` of a frame in which `image` is centered and contained.
 * A tap inside a ring removes the nearest one, and a tap beside the image changes nothing.
 */
export function toggleMarker(image: MarkedImage, frame: ImageSize, point: Point): DamageMarker[] {
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const x = (point.x - (frame.width - width) / 2) / width;
  const y = (point.y - (frame.height - height) / 2) / height;

  const distances = image.damageMarkers.map((marker) =>
    Math.hypot((marker.x - x) * width, (marker.y - y) * height)
  );
  const minDistance = Math.min(...distances);
  if (minDistance <= Math.max(getMarkerRadius({ width, height }), MIN_TOUCH_RADIUS)) {
    const nearestIndex = distances.indexOf(minDistance);
    return image.damageMarkers.filter((_, index) => index !== nearestIndex);
  }

  const isInsideImage = x >= 0 && x <= 1 && y >= 0 && y <= 1;
  return isInsideImage ? [...image.damageMarkers, { x, y }] : image.damageMarkers;
}
