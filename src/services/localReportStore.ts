import { ReportStorage } from './reportStorage';
import type { KeyValueStorage } from './storage';
import type { PhotoFileStore } from '../types/appServices';
import type { DraftReport, LocalReport, SignedReport, UploadState } from '../types/localReport';
import { removeItem, updateItem } from '../utils/arrays';
import { createEmitter } from '../utils/emitter';
import { LocalError } from '../utils/localError';
import { getFileNames } from '../utils/reportPhotos';
import { createSerialQueue } from '../utils/serialQueue';

interface LocalReportStoreOptions {
  /** Scoped to one user. */
  storage: KeyValueStorage;
  photoFileStore: Pick<PhotoFileStore, 'deleteFile'>;
  /** An autosave failed. The change stays in memory and is written with the next one. */
  onSaveError: (error: unknown) => void;
}

/**
 * One user's drafts and unsent reports.
 *
 * The synchronous methods change memory and then autosave. The asynchronous ones change memory only
 * after their write has succeeded. All writes run one at a time, and an autosave reads the report
 * when its turn comes, so it cannot overwrite a newer state.
 */
export class LocalReportStore {
  private reports: LocalReport[] = [];
  private readonly unsavedReportIds = new Set<string>();
  private readonly changes = createEmitter();
  private readonly enqueueWrite = createSerialQueue();
  private readonly reportStorage: ReportStorage;

  constructor(private readonly options: LocalReportStoreOptions) {
    this.reportStorage = new ReportStorage(options.storage);
  }

  readonly subscribe = this.changes.subscribe;

  /** The array and each unchanged report keep their identity between changes. */
  readonly getReports = (): LocalReport[] => this.reports;

  getReport(reportId: string): LocalReport | undefined {
    return this.reports.find(({ id }) => id === reportId);
  }

  getDraft(reportId: string): DraftReport | undefined {
    const report = this.getReport(reportId);
    return report?.status === 'draft' ? report : undefined;
  }

  async loadReports(): Promise<{ unreadableReportCount: number }> {
    const { reports, unreadableReportCount } = await this.reportStorage.readReports();
    this.setReports(reports);
    return { unreadableReportCount };
  }

  addDraft(draft: DraftReport): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.reportStorage.writeReport(draft);
      this.setReports([...this.reports, draft]);
    });
  }

  /** Does nothing once the report is signed or deleted. */
  updateDraft(reportId: string, edit: (draft: DraftReport) => DraftReport): void {
    const draft = this.getDraft(reportId);
    if (draft) this.applyChange(edit(draft));
  }

  updateUploadState(reportId: string, uploadState: Partial<UploadState>): void {
    const report = this.getReport(reportId);
    if (report && report.status !== 'draft') this.applyChange({ ...report, ...uploadState });
  }

  updateUploadedPhotoIds(reportId: string, update: (photoIds: string[]) => string[]): void {
    const report = this.getReport(reportId);
    if (report) this.applyChange({ ...report, uploadedPhotoIds: update(report.uploadedPhotoIds) });
  }

  /** Stores the signature and the lock in one write. If that fails, the report stays a draft. */
  lockDraft(reportId: string, sign: (draft: DraftReport) => SignedReport): Promise<void> {
    return this.enqueueWrite(async () =>
      this.writeReplacement(reportId, sign(this.requireDraft(reportId)))
    );
  }

  /** Returns the id of the copy that replaces the report. */
  replaceFailedReport(
    reportId: string,
    createCopy: (report: SignedReport) => SignedReport
  ): Promise<string> {
    return this.enqueueWrite(async () => {
      const report = this.getReport(reportId);
      if (report?.status !== 'failed') {
        throw new Error(`reportId=${reportId} has status ${report?.status}; expected failed`);
      }
      const copy = createCopy(report);
      await this.writeReplacement(reportId, copy);
      return copy.id;
    });
  }

  deleteDraft(reportId: string): Promise<void> {
    return this.enqueueWrite(async () => this.deleteReport(this.requireDraft(reportId)));
  }

  /** Call this only after `send` has succeeded. */
  deleteSentReport(report: SignedReport): Promise<void> {
    return this.enqueueWrite(() => this.deleteReport(report));
  }

  /** Writes each unsaved report. Reports a failure through `onSaveError` and never rejects. */
  saveChanges(): Promise<void> {
    return this.enqueueWrite(async () => {
      const unsavedReports = this.reports.filter(({ id }) => this.unsavedReportIds.has(id));
      this.unsavedReportIds.clear();
      for (const report of unsavedReports) {
        await this.reportStorage.writeReport(report).catch((error: unknown) => {
          this.unsavedReportIds.add(report.id);
          this.options.onSaveError(error);
        });
      }
    });
  }

  /** Saves and then unloads the reports, so that a stale callback cannot write after sign-out. */
  async unloadReports(): Promise<void> {
    await this.saveChanges();
    this.reports = [];
  }

  private requireDraft(reportId: string): DraftReport {
    const draft = this.getDraft(reportId);
    if (!draft) throw new LocalError('draft_not_found', `reportId=${reportId} is not a draft`);
    return draft;
  }

  private applyChange(report: LocalReport): void {
    this.unsavedReportIds.add(report.id);
    void this.saveChanges();
    this.setReports(updateItem(this.reports, report.id, () => report));
  }

  private async writeReplacement(reportId: string, replacement: SignedReport): Promise<void> {
    await this.reportStorage.writeReport(replacement, reportId);
    this.setReports(updateItem(this.reports, reportId, () => replacement));
  }

  private async deleteReport(report: LocalReport): Promise<void> {
    await this.reportStorage.removeReport(report.id);
    this.setReports(removeItem(this.reports, report.id));
    // A draft linked to this report shares its files.
    const referencedFileNames = new Set(this.reports.flatMap(getFileNames));
    // The next launch sweeps a file that cannot be deleted now.
    await Promise.allSettled(
      getFileNames(report)
        .filter((fileName) => !referencedFileNames.has(fileName))
        .map((fileName) => this.options.photoFileStore.deleteFile(fileName))
    );
  }

  private setReports(reports: LocalReport[]): void {
    this.reports = reports;
    this.changes.emit();
  }
}
