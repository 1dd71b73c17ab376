import { useState } from 'react';

import { IconButton } from '../../components/common/IconButton';
import { MediaImage } from '../../components/common/MediaImage';
import { Spinner } from '../../components/common/Spinner';
import { Text } from '../../components/common/Text';
import { ViewerFallback } from '../../components/viewer/ViewerFallback';
import { ViewerLayout } from '../../components/viewer/ViewerLayout';
import { ZoomGallery } from '../../components/viewer/ZoomGallery';
import { PDF_PAGE_ASPECT_RATIO } from '../../constants/pdf';
import { useTranslation } from '../../contexts/LanguageContext';
import { useReportDetail } from '../../hooks/useReportDetail';
import { useSharePdf } from '../../hooks/useSharePdf';
import type { ScreenProps } from '../../types/navigation';
import { toMediaSource } from '../../utils/mediaSource';

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const detailQuery = useReportDetail(reportId);
  const { sharePdf, isSharing } = useSharePdf(reportId);
  const [pageIndex, setPageIndex] = useState(0);
  if (!detailQuery.data?.pageCount) return <ViewerFallback query={detailQuery} />;

  const { subject, reference, previewPages, pageCount } = detailQuery.data;
  const getPageLabel = (index: number) =>
    t('reports.pdf.position', { position: index + 1, total: pageCount });

  return (
    <ViewerLayout
      title={subject}
      subtitle={`PDF · ${reference}`}
      trailing={
        isSharing ? (
          <Spinner color="white" />
        ) : (
          <IconButton
            icon="share-outline"
            color="white"
            label={t('reports.actions.share')}
            onPress={sharePdf}
          />
        )
      }>
      {previewPages.length < pageCount && (
        <Text variant="caption" color="accent" className="px-5 pb-2 text-center">
          {t('reports.pdf.truncated', { pageCount })}
        </Text>
      )}
      <ZoomGallery
        items={previewPages}
        index={pageIndex}
        positionLabel={getPageLabel(pageIndex)}
        getAspectRatio={() => PDF_PAGE_ASPECT_RATIO}
        onIndexChange={setPageIndex}
        renderItem={(page, index) => (
          <MediaImage
            isZoomable
            source={toMediaSource(page)}
            label={getPageLabel(index)}
            className="flex-1"
          />
        )}
      />
    </ViewerLayout>
  );
}
