import { matchesSearch } from './text';
import type { ReportSummary, ReportType } from '../types/api';

export interface ReportFilters {
  type?: ReportType;
  /** `sending` includes reports that the server holds as `signed`. */
  status?: 'draft' | 'sending' | 'sent' | 'failed';
  authorId?: string;
  clientId?: string;
  search?: string;
}

interface FilterableReport extends Pick<
  ReportSummary,
  'type' | 'subject' | 'clientId' | 'clientName' | 'authorId'
> {
  status: ReportSummary['status'] | 'draft';
}

/** Applies the same rules as `GET /reports`, for local and cached reports. */
export function matchesReportFilters(report: FilterableReport, filters: ReportFilters): boolean {
  const status = report.status === 'signed' ? 'sending' : report.status;
  return (
    (!filters.type || filters.type === report.type) &&
    (!filters.status || filters.status === status) &&
    (!filters.authorId || filters.authorId === report.authorId) &&
    (!filters.clientId || filters.clientId === report.clientId) &&
    (!filters.search || matchesSearch(filters.search, [report.clientName, report.subject]))
  );
}
