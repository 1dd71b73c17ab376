import { useLocalReport } from './useLocalReports';
import { useReportDetail } from './useReportDetail';
import type { ReportDetail } from '../types/api';
import type { LocalReport } from '../types/localReport';

export interface ReportTemplate extends Pick<LocalReport, 'type' | 'direction' | 'subject'> {
  zoneNames: string[];
  fieldLabels: string[];
}

function createTemplate({
  type,
  direction,
  subject,
  zones,
  reportFields,
}: LocalReport | ReportDetail): ReportTemplate {
  return {
    type,
    direction,
    subject,
    zoneNames: zones.map(({ name }) => name),
    fieldLabels: reportFields.map(({ label }) => label),
  };
}

/** What "New report like this one" copies from a local or a sent report. */
export function useReportTemplate(reportId: string) {
  const localTemplate = useLocalReport(reportId, createTemplate);
  const { data: detail, error, refetch } = useReportDetail(reportId);
  return { data: localTemplate ?? (detail && createTemplate(detail)), error, refetch };
}
