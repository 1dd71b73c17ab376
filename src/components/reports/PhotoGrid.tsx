import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import type { ReportZone } from '../../types/reportContent';
import { Spinner } from '../common/Spinner';
import { MarkedPhoto } from '../photos/MarkedPhoto';

const TILE_CLASSES = 'aspect-[4/3] w-full rounded-input';

interface PhotoGridProps extends Pick<ReportZone, 'photos' | 'pendingPhotos'> {
  reportId: string;
  zoneName: string;
  isEarlier?: boolean;
  /** `column` suits half a card: one large photo, then two a row. */
  layout?: 'row' | 'column';
}

/** Thumbnails that open the photo viewer. It takes no note, so that typing one never re-renders it. */
export const PhotoGrid = memo(function PhotoGrid({
  reportId,
  zoneName,
  photos,
  pendingPhotos = [],
  isEarlier = false,
  layout = 'row',
}: PhotoGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPhotoSource = usePhotoSource();
  if (photos.length + pendingPhotos.length === 0) return null;

  function getCellClasses(index: number) {
    const columnWidthClass = index === 0 ? 'w-full' : 'w-1/2';
    // Three cells of 33.333333% can exceed the row after rounding, and wrap.
    return clsx('p-[3px]', layout === 'row' ? 'w-[33.3%]' : columnWidthClass);
  }

  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={t(isEarlier ? 'reports.zone.earlierPhoto' : 'reports.zone.photo', {
            zoneName,
            position: index + 1,
          })}
          onPress={() =>
            navigation.navigate('PhotoViewer', { reportId, photoId: photo.id, isEarlier })
          }
          className={clsx(getCellClasses(index), 'active:opacity-70')}>
          <MarkedPhoto
            photo={photo}
            source={getPhotoSource(photo, 'thumbnail')}
            className={TILE_CLASSES}
          />
        </Pressable>
      ))}
      {pendingPhotos.map(({ id }, index) => (
        <View key={id} className={getCellClasses(photos.length + index)}>
          <View className={clsx(TILE_CLASSES, 'items-center justify-center bg-border')}>
            <Spinner />
          </View>
        </View>
      ))}
    </View>
  );
});
