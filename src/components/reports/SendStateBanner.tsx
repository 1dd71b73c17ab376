import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useSendState } from '../../hooks/useSendState';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import type { LockedReport } from '../../types/reportContent';
import { formatDateTime } from '../../utils/dates';
import type { SendState } from '../../utils/sendState';
import { Banner } from '../common/Banner';
import { Icon, type IconName } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import type { Tone } from '../common/tones';

const STATE_APPEARANCES: Record<SendState, { tone: Tone; icon: IconName }> = {
  waiting_for_connection: { tone: 'warning', icon: 'cloud-offline' },
  uploading: { tone: 'primary', icon: 'cloud-upload' },
  interrupted: { tone: 'warning', icon: 'pause-circle' },
  sending: { tone: 'primary', icon: 'paper-plane' },
  sent: { tone: 'success', icon: 'checkmark-circle' },
  client_bounced: { tone: 'danger', icon: 'mail-unread' },
  upload_failed: { tone: 'danger', icon: 'alert-circle' },
  insufficient_credits: { tone: 'danger', icon: 'card' },
  ready_to_resend: { tone: 'primary', icon: 'card' },
  removed_from_team: { tone: 'danger', icon: 'person-remove' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
  all_bounced: { tone: 'danger', icon: 'mail-unread' },
  delivery_failed: { tone: 'danger', icon: 'alert-circle' },
};

interface SendStateBannerProps {
  report: LockedReport;
}

export function SendStateBanner({ report }: SendStateBannerProps) {
  const { t, language } = useTranslation();
  const sendState = useSendState(report);
  const { uploadedPhotoCount, totalPhotoCount } = useUploadStatus(report.id);
  const appearance = STATE_APPEARANCES[sendState];
  const signedAt = formatDateTime(report.signedAt, language);
  const progressLabel = t('reports.uploadProgress', { uploadedPhotoCount, totalPhotoCount });

  return (
    <Banner
      {...appearance}
      title={t(`reports.states.${sendState}.title`)}
      message={t(`reports.states.${sendState}.message`, { signedAt })}
      trailing={
        sendState === 'sent' && (
          <View accessible role="img" aria-label={t('reports.locked')}>
            <Icon name="lock-closed" size={18} color="success" />
          </View>
        )
      }>
      {sendState === 'uploading' && uploadedPhotoCount < totalPhotoCount && (
        <View className="gap-1.5">
          <ProgressBar
            variant="onTint"
            label={progressLabel}
            fraction={uploadedPhotoCount / totalPhotoCount}
          />
          <Text aria-hidden variant="caption" color="primary">
            {progressLabel}
          </Text>
        </View>
      )}
    </Banner>
  );
}
