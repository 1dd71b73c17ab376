import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { PdfPlaceholderPage } from './PdfPlaceholderPage';
import { PDF_PAGE_ASPECT_RATIO } from '../../constants/pdf';
import { SHADOWS } from '../../constants/theme';
import { useTranslation } from '../../contexts/LanguageContext';
import type { LockedReport } from '../../types/reportContent';
import { toMediaSource } from '../../utils/mediaSource';
import { isServerReport } from '../../utils/sendState';
import { Icon } from '../common/Icon';
import { MediaImage } from '../common/MediaImage';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';

export const PDF_FRAME_CLASSES = 'aspect-[7/5] w-full overflow-hidden rounded-card bg-border';

const PAGE_CLASSES = 'absolute left-[12.5%] top-[18px] w-3/4 bg-white';
const PAGE_STYLE = { aspectRatio: PDF_PAGE_ASPECT_RATIO, ...SHADOWS.floating };
const PILL_CLASSES =
  'absolute bottom-2.5 right-2.5 min-h-8 max-w-[90%] flex-row items-center gap-1.5 rounded-full bg-ink px-3';

interface PdfPreviewProps {
  report: LockedReport;
}

/** The top of the PDF's first page, or a placeholder of the same size until that page exists. */
export function PdfPreview({ report }: PdfPreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!isServerReport(report) || report.pageCount === null) {
    const isPreparing =
      isServerReport(report) && (report.status === 'sending' || report.pdfKey !== null);
    return (
      <View className={PDF_FRAME_CLASSES}>
        <View aria-hidden className={PAGE_CLASSES} style={PAGE_STYLE}>
          <PdfPlaceholderPage subject={report.subject} />
        </View>
        <View className={PILL_CLASSES}>
          {isPreparing ? <Spinner color="white" /> : <Icon name="time" size={15} color="white" />}
          <Text variant="badge" color="white" className="shrink">
            {t(isPreparing ? 'reports.pdf.preparing' : 'reports.pdf.unavailable')}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={t('reports.pdf.open')}
      onPress={() => navigation.navigate('PdfViewer', { reportId: report.id })}
      className={clsx(PDF_FRAME_CLASSES, 'active:opacity-80')}>
      <View className={PAGE_CLASSES} style={PAGE_STYLE}>
        <MediaImage source={toMediaSource(report.previewPages[0])} className="flex-1" />
      </View>
      <View className={PILL_CLASSES}>
        <Icon name="expand-outline" size={15} color="white" />
        <Text variant="badge" color="white">
          {t('reports.pdf.pageCount', { count: report.pageCount })}
        </Text>
      </View>
    </Pressable>
  );
}
