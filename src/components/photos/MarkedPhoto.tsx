import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { FIXED_COLORS } from '../../constants/theme';
import { getMarkerRadius, type MarkedImage } from '../../utils/damageMarkers';
import { MediaImage } from '../common/MediaImage';

// Each value scales and centers the viewBox as the same `contentFit` does the image.
const SVG_ASPECT_RATIOS = { contain: 'xMidYMid meet', cover: 'xMidYMid slice' };

// The white outline keeps a ring visible on red paint.
const RING_STROKES = [
  { color: FIXED_COLORS.white, fractionOfRadius: 0.33 },
  { color: FIXED_COLORS.marker, fractionOfRadius: 0.18 },
];

interface MarkedPhotoProps extends ComponentProps<typeof MediaImage> {
  photo: MarkedImage;
  contentFit?: keyof typeof SVG_ASPECT_RATIOS;
}

/** Any rendition of `photo`, with its damage rings. The caller sets the size. */
export function MarkedPhoto({
  photo,
  contentFit = 'cover',
  children,
  ...imageProps
}: MarkedPhotoProps) {
  const { width, height, damageMarkers } = photo;
  const radius = getMarkerRadius(photo);

  return (
    <MediaImage contentFit={contentFit} {...imageProps}>
      {damageMarkers.length > 0 && (
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${width} ${height}`}
            preserveAspectRatio={SVG_ASPECT_RATIOS[contentFit]}>
            {damageMarkers.map(({ x, y }, index) => (
              <G key={index} testID="damage-marker" fill="none">
                {RING_STROKES.map(({ color, fractionOfRadius }) => (
                  <Circle
                    key={color}
                    cx={x * width}
                    cy={y * height}
                    r={radius}
                    stroke={color}
                    strokeWidth={radius * fractionOfRadius}
                  />
                ))}
              </G>
            ))}
          </Svg>
        </View>
      )}
      {children}
    </MediaImage>
  );
}
