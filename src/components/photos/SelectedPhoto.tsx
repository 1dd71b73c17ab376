import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { MarkerEditor } from './MarkerEditor';
import { PhotoCaption } from './PhotoCaption';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import type { ZoneReference } from '../../hooks/useZone';
import type { LocalPhoto } from '../../types/localReport';
import { IconButton } from '../common/IconButton';

interface SelectedPhotoProps extends ZoneReference {
  photo: LocalPhoto;
  aspectRatio: number;
}

export function SelectedPhoto({ reportId, zoneId, photo, aspectRatio }: SelectedPhotoProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeWithUndo = useUndoableRemoval();
  const { removePhoto, setDamageMarkers } = useDraftEditor(reportId);

  function deletePhoto() {
    removeWithUndo(() => removePhoto(zoneId, photo.id), t('capture.photos.deleted'));
  }

  return (
    <View style={{ aspectRatio }} className="w-full overflow-hidden rounded-card">
      <MarkerEditor
        photo={photo}
        onChange={(markers) => setDamageMarkers(zoneId, photo.id, markers)}
      />
      <View className="pointer-events-none absolute bottom-2.5 left-2.5 right-[100px] flex-row">
        <PhotoCaption
          text={t(
            photo.damageMarkers.length > 0 ? 'capture.photos.unmarkHint' : 'capture.photos.markHint'
          )}
        />
      </View>
      <View className="absolute bottom-2 right-2 flex-row rounded-full bg-black/60">
        <IconButton
          icon="expand-outline"
          size={20}
          color="white"
          label={t('capture.photos.view')}
          onPress={() => navigation.navigate('PhotoViewer', { reportId, photoId: photo.id })}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          color="white"
          label={t('capture.photos.delete')}
          onPress={deletePhoto}
        />
      </View>
    </View>
  );
}
