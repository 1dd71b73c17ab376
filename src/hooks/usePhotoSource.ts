import { useCallback } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { ReportPhoto } from '../types/reportContent';
import { toMediaSource } from '../utils/mediaSource';

/** Returns a function that gives the image source of a photo, on the phone or on the server. */
export function usePhotoSource() {
  const { photoFileStore } = useServices();

  return useCallback(
    (photo: ReportPhoto, rendition: 'thumbnail' | 'original') => {
      if ('remoteKey' in photo) return toMediaSource(photo[rendition]);
      const fileName = rendition === 'thumbnail' ? photo.thumbnailFileName : photo.fileName;
      return { uri: photoFileStore.getUri(fileName) };
    },
    [photoFileStore]
  );
}
