import type { ApiClient } from './apiClient';
import { checkHealth } from './healthService';
import type { LocalReportStore } from './localReportStore';
import { uploadPhoto } from './mediaService';
import { sendSignedReport } from './reportSending';
import { RetryScheduler } from './retryScheduler';
import { HEALTH_CHECK_INTERVAL_MS } from '../constants/limits';
import type { PhotoFileStore } from '../types/appServices';
import type { LocalReport, SignedReport } from '../types/localReport';
import { isApiError } from '../utils/apiError';
import { createEmitter } from '../utils/emitter';
import { createSerialQueue } from '../utils/serialQueue';
import { countFailedAttempt, getMissingPhotoIds } from '../utils/uploadFailures';
import { getUploadSteps, type UploadStep } from '../utils/uploadSteps';

interface UploadQueueOptions {
  apiClient: ApiClient;
  localReportStore: LocalReportStore;
  photoFileStore: Pick<PhotoFileStore, 'getUploadPart'>;
  /** Runs between `send` and the deletion of the local copy, and again if it rejects. */
  onReportSent: (report: SignedReport, signal: AbortSignal) => Promise<void>;
}

// The status is part of the key, so that Confirm ends the delay of a draft.
function getRetryKey({ id, status }: LocalReport): string {
  return `${id}:${status}`;
}

/**
 * Uploads one user's photos and signed reports, one request at a time. It derives its work from the
 * store, and each request is safe to repeat, so a new queue resumes wherever the last one stopped.
 */
export class UploadQueue {
  private isRunning = false;
  private isWaiting = false;
  private sendingReportCount = 0;
  private scheduledPass?: Promise<void>;
  private activeRequest?: { reportId: string; controller: AbortController };
  private healthCheckTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromStore?: () => void;
  private readonly sentReportIds = new Set<string>();
  private readonly changes = createEmitter();
  private readonly enqueuePass = createSerialQueue();
  private readonly retryScheduler = new RetryScheduler(() => this.processUploadQueue());

  constructor(private readonly options: UploadQueueOptions) {}

  readonly subscribe = this.changes.subscribe;

  readonly isWaitingForConnection = (): boolean => this.isWaiting;

  start(): void {
    this.isRunning = true;
    this.unsubscribeFromStore = this.options.localReportStore.subscribe(() =>
      this.handleStoreChange()
    );
    this.handleStoreChange();
  }

  stop(): void {
    this.isRunning = false;
    this.unsubscribeFromStore?.();
    this.activeRequest?.controller.abort();
    this.retryScheduler.cancelRetries();
    clearTimeout(this.healthCheckTimer);
  }

  /** Runs each step that is due. Resolves when none is left or the server is unreachable. */
  processUploadQueue(): Promise<void> {
    this.scheduledPass ??= this.enqueuePass(async () => {
      this.scheduledPass = undefined;
      if (this.isWaiting) await this.checkConnection();
      for (let step = this.getDueStep(); step; step = this.getDueStep()) {
        await this.attemptStep(step);
      }
    });
    return this.scheduledPass;
  }

  /** Queues a failed report again; it resumes at its first missing photo. */
  retryReport(reportId: string): void {
    this.options.localReportStore.updateUploadState(reportId, {
      status: 'sending',
      failureReason: null,
      attemptCounts: {},
    });
  }

  /** Records that `send` has succeeded for these reports, possibly from another phone. */
  markReportsSent(reportIds: string[]): void {
    reportIds.forEach((reportId) => this.sentReportIds.add(reportId));
    void this.processUploadQueue();
  }

  private handleStoreChange(): void {
    const { localReportStore } = this.options;
    const sendingReports = localReportStore
      .getReports()
      .filter(({ status }) => status === 'sending');
    const hasQueuedReport = sendingReports.length > this.sendingReportCount;
    this.sendingReportCount = sendingReports.length;

    // A signed report does not wait behind a draft's upload, which may take until its timeout.
    if (
      hasQueuedReport &&
      this.activeRequest &&
      localReportStore.getDraft(this.activeRequest.reportId)
    ) {
      this.activeRequest.controller.abort();
    }
    if (hasQueuedReport || !this.isWaiting) void this.processUploadQueue();
  }

  private getDueStep(): UploadStep | undefined {
    if (!this.isRunning || this.isWaiting) return undefined;
    return getUploadSteps(this.options.localReportStore.getReports(), this.sentReportIds).find(
      ({ report }) => !this.retryScheduler.isDelayed(getRetryKey(report))
    );
  }

  private async attemptStep(step: UploadStep): Promise<void> {
    const controller = new AbortController();
    this.activeRequest = { reportId: step.report.id, controller };
    try {
      await this.runStep(step, controller.signal);
      this.retryScheduler.resetBackoff(getRetryKey(step.report));
    } catch (error) {
      if (isApiError(error, 'unauthorized')) this.stop();
      if (!controller.signal.aborted && (await this.checkConnection())) {
        this.recordFailure(step, error);
      }
    } finally {
      this.activeRequest = undefined;
    }
  }

  private async runStep(step: UploadStep, signal: AbortSignal): Promise<void> {
    const { apiClient, localReportStore, photoFileStore, onReportSent } = this.options;
    switch (step.kind) {
      case 'uploadPhoto':
        await uploadPhoto(apiClient, photoFileStore, step.photo, signal);
        localReportStore.updateUploadedPhotoIds(step.report.id, (ids) => [...ids, step.photo.id]);
        return;
      case 'send':
        await sendSignedReport({ apiClient, localReportStore }, step.report, signal);
        this.sentReportIds.add(step.report.id);
        return;
      case 'deleteLocalCopy':
        await onReportSent(step.report, signal);
        await localReportStore.deleteSentReport(step.report);
    }
  }

  private recordFailure(step: UploadStep, error: unknown): void {
    const { localReportStore } = this.options;
    const { report } = step;
    // Only what fails between Confirm and a successful `send` counts toward MAX_UPLOAD_ATTEMPTS.
    if (report.status === 'sending' && step.kind !== 'deleteLocalCopy') {
      const missingPhotoIds = getMissingPhotoIds(error);
      localReportStore.updateUploadedPhotoIds(report.id, (ids) =>
        ids.filter((id) => !missingPhotoIds.includes(id))
      );
      const itemId = step.kind === 'uploadPhoto' ? step.photo.id : report.id;
      const uploadState = countFailedAttempt(report, itemId, error);
      localReportStore.updateUploadState(report.id, uploadState);
      if (uploadState.status === 'failed') {
        this.retryScheduler.resetBackoff(getRetryKey(report));
        return;
      }
    }
    this.retryScheduler.scheduleRetry(getRetryKey(report));
  }

  /** Returns whether `/health` answers. While it does not, a timer repeats the check. */
  private async checkConnection(): Promise<boolean> {
    const isReachable = this.isRunning && (await checkHealth(this.options.apiClient));
    if (!this.isRunning) return false;
    clearTimeout(this.healthCheckTimer);
    if (!isReachable) {
      this.healthCheckTimer = setTimeout(() => this.processUploadQueue(), HEALTH_CHECK_INTERVAL_MS);
    }
    this.isWaiting = !isReachable;
    this.changes.emit();
    return isReachable;
  }
}
