import type { ComponentProps } from 'react';

import { PhotoGrid } from './PhotoGrid';
import type { ReportZone } from '../../types/reportContent';
import { isBlank } from '../../utils/text';
import { Text } from '../common/Text';

interface ZoneContentProps extends Pick<
  ComponentProps<typeof PhotoGrid>,
  'reportId' | 'isEarlier' | 'layout'
> {
  zone: ReportZone;
}

export function ZoneContent({ zone, ...gridProps }: ZoneContentProps) {
  return (
    <>
      <PhotoGrid
        zoneName={zone.name}
        photos={zone.photos}
        pendingPhotos={zone.pendingPhotos}
        {...gridProps}
      />
      {!isBlank(zone.note) && (
        <Text
          variant={gridProps.layout === 'column' ? 'label' : 'body'}
          weight="medium"
          color={gridProps.isEarlier ? 'muted' : 'foreground'}>
          {zone.note.trim()}
        </Text>
      )}
    </>
  );
}
