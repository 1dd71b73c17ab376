import { useState } from 'react';

import { MarkedPhoto } from '../../components/photos/MarkedPhoto';
import { ViewerFallback } from '../../components/viewer/ViewerFallback';
import { ViewerLayout } from '../../components/viewer/ViewerLayout';
import { ZoomGallery } from '../../components/viewer/ZoomGallery';
import { useTranslation } from '../../contexts/LanguageContext';
import { useLocalReport } from '../../hooks/useLocalReports';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useReportDetail } from '../../hooks/useReportDetail';
import type { ScreenProps } from '../../types/navigation';
import type { ReportZone } from '../../types/reportContent';
import { formatDateTime } from '../../utils/dates';

/** Opens on one photo and swipes through those of the whole report, zone after zone. */
export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { reportId, photoId, isEarlier } = route.params;
  const { t, language } = useTranslation();
  const getPhotoSource = usePhotoSource();
  const localZones = useLocalReport(reportId, (report) =>
    isEarlier && report.status === 'draft' ? report.linkedReport?.zones : report.zones
  );
  const detailQuery = useReportDetail(reportId);
  const [selectedIndex, setSelectedIndex] = useState<number>();

  const zones: ReportZone[] = localZones ?? detailQuery.data?.zones ?? [];
  const items = zones.flatMap((zone) => zone.photos.map((photo) => ({ zone, photo })));
  const index = selectedIndex ?? items.findIndex(({ photo }) => photo.id === photoId);
  if (!items[index]) return <ViewerFallback query={detailQuery} />;

  const zoneName = items[index].zone.name;
  const { captureSource, takenAt } = items[index].photo;

  return (
    <ViewerLayout
      title={isEarlier ? t('reports.viewer.earlierTitle', { zoneName }) : zoneName}
      subtitle={t(`reports.viewer.captions.${captureSource}`, {
        time: formatDateTime(takenAt, language),
      })}>
      <ZoomGallery
        items={items}
        index={index}
        positionLabel={t('reports.viewer.position', { position: index + 1, total: items.length })}
        getAspectRatio={({ photo }) => photo.width / photo.height}
        onIndexChange={setSelectedIndex}
        renderItem={({ zone, photo }) => (
          <MarkedPhoto
            isZoomable
            photo={photo}
            label={zone.name}
            source={getPhotoSource(photo, 'original')}
            placeholder={getPhotoSource(photo, 'thumbnail')}
            className="flex-1"
          />
        )}
      />
    </ViewerLayout>
  );
}
