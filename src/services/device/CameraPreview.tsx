import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CapturedPhoto } from '../../types/appServices';
import { createSerialQueue } from '../../utils/serialQueue';

async function capturePhoto(cameraView: CameraView | null): Promise<CapturedPhoto> {
  if (cameraView === null) throw new Error('takePhoto ran after CameraPreview was unmounted');

  const takenAt = new Date().toISOString();
  // skipProcessing spares Android a full decode and encode before the next shot.
  // The file keeps its EXIF orientation, which PhotoFileStore.savePhoto applies.
  const { uri } = await cameraView.takePictureAsync({ skipProcessing: true, quality: 0.9 });
  return { uri, takenAt, captureSource: 'camera' };
}

export function CameraPreview({
  ref,
  accessibilityLabel,
  isTorchEnabled,
  onReady,
  onError,
}: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);
  // iOS rejects takePictureAsync while another capture is in progress.
  const [enqueueTask] = useState(createSerialQueue);

  useImperativeHandle(ref, () => ({
    takePhoto: () => enqueueTask(() => capturePhoto(cameraViewRef.current)),
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      enableTorch={isTorchEnabled}
      animateShutter={false}
      // The app is locked to portrait; without this iOS tags a sideways photo as portrait.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
