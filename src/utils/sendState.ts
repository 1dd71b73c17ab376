import type { DeliveryResponse, FailureReason, ReportDetail } from '../types/api';
import type { UploadFailureReason } from '../types/localReport';
import type { LockedReport } from '../types/reportContent';

export type SendState =
  | 'waiting_for_connection'
  | 'uploading'
  | 'interrupted'
  | 'sending'
  | 'sent'
  | 'client_bounced'
  | 'ready_to_resend'
  | UploadFailureReason
  | FailureReason;

interface SendContext {
  deliveries: DeliveryResponse[];
  isWaitingForConnection: boolean;
  hasCredit: boolean;
}

export function isServerReport(report: LockedReport): report is ReportDetail {
  return 'receivedAt' in report;
}

export function findClientDelivery(deliveries: DeliveryResponse[]): DeliveryResponse | undefined {
  return deliveries.find(({ kind }) => kind === 'client');
}

export function getSendState(report: LockedReport, context: SendContext): SendState {
  if (report.failureReason === 'insufficient_credits' && context.hasCredit) {
    return 'ready_to_resend';
  }
  if (report.failureReason) return report.failureReason;
  if (!isServerReport(report)) {
    return context.isWaitingForConnection ? 'waiting_for_connection' : 'uploading';
  }
  // Another phone stored the report and has not sent it.
  if (report.status === 'signed') return 'interrupted';
  if (report.status !== 'sent') return 'sending';
  return findClientDelivery(context.deliveries)?.state === 'bounced' ? 'client_bounced' : 'sent';
}
