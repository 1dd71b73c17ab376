import { useTranslation } from '../../contexts/LanguageContext';
import { useIsOnline } from '../../contexts/useIsOnline';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { Banner } from '../common/Banner';
import { ProgressBar } from '../common/ProgressBar';

/** The state of the connection and of the signed reports that are still on the phone. */
export function QueueBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sendingReportCount, uploadedPhotoCount, totalPhotoCount, isWaitingForConnection } =
    useUploadStatus();

  if (isWaitingForConnection) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t('history.queue.waiting')}
        message={t('history.queue.safe', { count: sendingReportCount })}
      />
    );
  }
  if (sendingReportCount > 0) {
    return (
      <Banner
        tone="primary"
        icon="cloud-upload"
        title={t('history.queue.sending', { count: sendingReportCount })}
        message={t('history.queue.keepOpen')}>
        {totalPhotoCount > 0 && (
          <ProgressBar
            variant="onTint"
            label={t('history.queue.progress', {
              uploaded: uploadedPhotoCount,
              total: totalPhotoCount,
            })}
            fraction={uploadedPhotoCount / totalPhotoCount}
          />
        )}
      </Banner>
    );
  }
  if (isOnline) return null;
  return (
    <Banner
      tone="muted"
      icon="cloud-offline-outline"
      title={t('history.offline.title')}
      message={t('history.offline.message')}
    />
  );
}
