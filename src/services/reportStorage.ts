import type { KeyValueStorage } from './storage';
import { REPORT_KEY_PREFIX } from '../constants/storageKeys';
import type { LocalReport } from '../types/localReport';
import { LocalError } from '../utils/localError';
import { localReportSchema } from '../utils/localReportSchema';

interface StoredReports {
  reports: LocalReport[];
  unreadableReportCount: number;
}

/** Reads and writes one user's reports, each under its own key. */
export class ReportStorage {
  private readonly keysByReportId = new Map<string, string>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** A corrupt report, or one with another schema version, is counted and left in storage. */
  async readReports(): Promise<StoredReports> {
    const allKeys = await this.storage.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(REPORT_KEY_PREFIX));
    const results = await Promise.allSettled(keys.map((key) => this.readReport(key)));
    const reports = results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value : []
    );
    return { reports, unreadableReportCount: keys.length - reports.length };
  }

  /** With `replacedReportId`, takes over that report's key, so that the replacement is atomic. */
  async writeReport(report: LocalReport, replacedReportId = report.id): Promise<void> {
    const key = this.getKey(replacedReportId);
    try {
      await this.storage.setItem(key, JSON.stringify(report));
    } catch (cause) {
      throw new LocalError('storage_write_failed', `Cannot write reportId=${report.id}`, { cause });
    }
    this.keysByReportId.set(report.id, key);
  }

  removeReport(reportId: string): Promise<void> {
    return this.storage.removeItem(this.getKey(reportId));
  }

  private async readReport(key: string): Promise<LocalReport> {
    const report = localReportSchema.parse(JSON.parse((await this.storage.getItem(key)) ?? ''));
    this.keysByReportId.set(report.id, key);
    return report;
  }

  private getKey(reportId: string): string {
    return this.keysByReportId.get(reportId) ?? REPORT_KEY_PREFIX + reportId;
  }
}
