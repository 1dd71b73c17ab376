import { Image } from 'expo-image';
import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { captureDemoPhoto, getDemoPhotoUri } from './demoPhotos';
import { findZoneAssetIds } from './demoScenes';
import type { CameraPreviewProps } from '../../src/types/appServices';

export function DemoCameraPreview({
  ref,
  accessibilityLabel: zoneName,
  isTorchEnabled,
  onReady,
  onError,
}: CameraPreviewProps) {
  const [shotCounts, setShotCounts] = useState(new Map<string, number>());
  const shotCount = shotCounts.get(zoneName) ?? 0;
  const uri = getDemoPhotoUri(findZoneAssetIds(zoneName), shotCount);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      setShotCounts((counts) => new Map(counts).set(zoneName, shotCount + 1));
      return captureDemoPhoto(uri);
    },
  }));

  return (
    <View style={[StyleSheet.absoluteFill, isTorchEnabled && { filter: 'brightness(1.15)' }]}>
      <Image
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={zoneName}
        onLoad={() => onReady()}
        onError={({ error }) => onError(new Error(error))}
      />
    </View>
  );
}
