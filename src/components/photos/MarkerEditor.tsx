import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MarkedPhoto } from './MarkedPhoto';
import { useTranslation } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import type { DamageMarker } from '../../types/api';
import type { LocalPhoto } from '../../types/localReport';
import { toggleMarker } from '../../utils/damageMarkers';

// A longer movement is a scroll of the screen.
const MAX_TAP_DISTANCE = 10;

interface MarkerEditorProps {
  photo: LocalPhoto;
  onChange: (markers: DamageMarker[]) => void;
}

/** Fills its parent. The photo is never cropped, so that any part of it can be marked. */
export function MarkerEditor({ photo, onChange }: MarkerEditorProps) {
  const { t } = useTranslation();
  const { photoFileStore } = useServices();
  const [frame, setFrame] = useState({ width: 0, height: 0 });

  const tapGesture = Gesture.Tap()
    .withTestId('mark-damage')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => onChange(toggleMarker(photo, frame, point)));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={t('capture.photos.markerCount', { count: photo.damageMarkers.length })}
        accessibilityHint={t('capture.photos.markHint')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() =>
          onChange(toggleMarker(photo, frame, { x: frame.width / 2, y: frame.height / 2 }))
        }
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        className="flex-1">
        <MarkedPhoto
          photo={photo}
          source={{ uri: photoFileStore.getUri(photo.fileName) }}
          placeholder={{ uri: photoFileStore.getUri(photo.thumbnailFileName) }}
          contentFit="contain"
          className="pointer-events-none flex-1"
        />
      </View>
    </GestureDetector>
  );
}
