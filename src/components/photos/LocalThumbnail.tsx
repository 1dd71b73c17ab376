import { memo } from 'react';

import { MarkedPhoto } from './MarkedPhoto';
import { useServices } from '../../contexts/ServicesContext';
import type { LocalPhoto } from '../../types/localReport';

interface LocalThumbnailProps {
  photo: LocalPhoto;
  className: string;
}

export const LocalThumbnail = memo(function LocalThumbnail({
  photo,
  className,
}: LocalThumbnailProps) {
  const { photoFileStore } = useServices();

  return (
    <MarkedPhoto
      photo={photo}
      source={{ uri: photoFileStore.getUri(photo.thumbnailFileName) }}
      className={className}
    />
  );
});
