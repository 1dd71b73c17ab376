import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { ResendSheet } from './ResendSheet';
import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useResendReport } from '../../hooks/useResendReport';
import { useSendState } from '../../hooks/useSendState';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useSendFromOwnWorkspace, useUploadStatus } from '../../hooks/useUploadStatus';
import type { LockedReport } from '../../types/reportContent';
import { isServerReport, type SendState } from '../../utils/sendState';
import { Button } from '../common/Button';

type ReportAction = 'resend' | 'share' | 'openPlans' | 'sendFromOwnWorkspace';

/** The last action of a state is its primary one. */
const STATE_ACTIONS: Record<SendState, ReportAction[]> = {
  waiting_for_connection: ['resend', 'share'],
  uploading: ['resend', 'share'],
  interrupted: ['resend'],
  sending: ['resend', 'share'],
  sent: ['resend', 'share'],
  client_bounced: ['share', 'resend'],
  upload_failed: ['resend'],
  insufficient_credits: ['resend', 'openPlans'],
  ready_to_resend: ['openPlans', 'resend'],
  removed_from_team: ['sendFromOwnWorkspace'],
  rejected: ['sendFromOwnWorkspace', 'resend'],
  all_bounced: ['share', 'resend'],
  delivery_failed: ['share', 'resend'],
};

interface ReportActionBarProps {
  report: LockedReport;
}

export function ReportActionBar({ report }: ReportActionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const actions = STATE_ACTIONS[useSendState(report)];
  const { sharePdf, hasPdf, isSharing } = useSharePdf(report.id);
  const { retryReport } = useUploadStatus(report.id);
  const resend = useResendReport(report.id);
  const workspaceChange = useSendFromOwnWorkspace();
  const [isResendSheetVisible, setIsResendSheetVisible] = useState(false);

  function startResend() {
    if (!isServerReport(report)) return retryReport(report.id);
    // The sheet is for a free second send; a first send costs a credit and has no bounce to correct.
    const isFirstSend =
      report.status === 'signed' || report.failureReason === 'insufficient_credits';
    if (isFirstSend) resend.mutate({}, { onError: showErrorToast });
    else setIsResendSheetVisible(true);
  }

  const buttonProps: Record<ReportAction, Omit<ComponentProps<typeof Button>, 'label'>> = {
    resend: {
      icon: 'paper-plane-outline',
      disabled: !isServerReport(report) && report.status === 'sending',
      isBusy: resend.isPending,
      onPress: startResend,
    },
    share: { icon: 'share-outline', disabled: !hasPdf, isBusy: isSharing, onPress: sharePdf },
    openPlans: { onPress: () => navigation.navigate('Plans', { reason: 'insufficient_credits' }) },
    sendFromOwnWorkspace: {
      isBusy: workspaceChange.isPending,
      // The copy replaces this report and unmounts the bar, which would drop `mutate`'s callbacks.
      onPress: () =>
        workspaceChange
          .mutateAsync(report.id)
          .then((reportId) => navigation.dispatch(CommonActions.setParams({ reportId })))
          .catch(showErrorToast),
    },
  };

  return (
    <View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {actions.map((action) => {
          const isPrimary = action === actions.at(-1);
          return (
            <Button
              key={action}
              {...buttonProps[action]}
              {...(!isPrimary && { variant: 'secondary', icon: undefined })}
              label={t(`reports.actions.${action}`)}
              className={isPrimary ? 'max-w-full grow-[99]' : 'max-w-full grow'}
            />
          );
        })}
      </View>
      <ResendSheet
        report={report}
        isVisible={isResendSheetVisible}
        onClose={() => setIsResendSheetVisible(false)}
      />
    </View>
  );
}
