import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { INK_PROPS } from './inkProps';
import type { Signature } from '../../types/api';
import { buildStrokePath, getStrokeBounds } from '../../utils/strokes';

const PREVIEW_WIDTH = 76;
const PREVIEW_HEIGHT = 44;
const PREVIEW_STROKE_WIDTH = 1.3;

interface SignaturePreviewProps {
  signature: Signature;
}

/** A thumbnail of a non-empty signature, cropped to its strokes. */
export function SignaturePreview({ signature: { strokes } }: SignaturePreviewProps) {
  const { left, top, width, height } = getStrokeBounds(strokes);
  const strokeWidth =
    PREVIEW_STROKE_WIDTH * Math.max(width / PREVIEW_WIDTH, height / PREVIEW_HEIGHT);
  const margin = 4 * strokeWidth;
  const viewBox = [left - margin, top - margin, width + 2 * margin, height + 2 * margin].join(' ');

  return (
    <View aria-hidden className="rounded-input border border-border bg-white">
      <Svg width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} viewBox={viewBox}>
        <Path d={strokes.map(buildStrokePath).join('')} {...INK_PROPS} strokeWidth={strokeWidth} />
      </Svg>
    </View>
  );
}
