import { clsx } from 'clsx';
import { Image, type ImageContentFit } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from './Icon';

interface MediaSource {
  uri: string;
  /** The media key of a server image: its signed link changes, its bytes do not. */
  cacheKey?: string;
}

interface MediaImageProps extends PropsWithChildren {
  source: MediaSource;
  /** A smaller rendition, shown until `source` has loaded. */
  placeholder?: MediaSource;
  /** Omit when the image is decorative or its button has a label. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Decodes the image at full size instead of the view's size. */
  isZoomable?: boolean;
  className?: string;
  style?: ViewStyle;
}

/** Shows an icon until the image has loaded. `children` are drawn over the image. */
export function MediaImage({
  source,
  placeholder,
  label = '',
  contentFit = 'cover',
  isZoomable = false,
  className,
  style,
  children,
}: MediaImageProps) {
  return (
    <View
      style={style}
      className={clsx('items-center justify-center overflow-hidden bg-border', className)}>
      <Icon name="image-outline" color="inputBorder" />
      <Image
        source={source}
        placeholder={placeholder}
        placeholderContentFit={contentFit}
        accessible={label !== ''}
        accessibilityLabel={label}
        contentFit={contentFit}
        allowDownscaling={!isZoomable}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
