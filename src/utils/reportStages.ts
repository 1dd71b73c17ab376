import type { Translate } from '../locales';
import type { ReportDetail, ReportLink, ReportType } from '../types/api';
import type { LocalReport } from '../types/localReport';

export type EarlierStage = 'move_in' | 'handover';
export type LaterStage = 'move_out' | 'return';

interface ReportKind extends Pick<ReportLink, 'type' | 'direction'> {
  linkedReportId: string | null;
}

export function toReportKind(report: LocalReport | ReportDetail): ReportKind {
  const linkedReportId =
    'linkedReportId' in report ? report.linkedReportId : (report.linkedReport?.id ?? null);
  return { type: report.type, direction: report.direction, linkedReportId };
}

/** The roles of two linked reports. */
export function getStages(type: ReportType): {
  earlier: EarlierStage;
  later: LaterStage;
} {
  return type === 'housing'
    ? { earlier: 'move_in', later: 'move_out' }
    : { earlier: 'handover', later: 'return' };
}

export function getStageLabels(type: ReportType, t: Translate): { earlier: string; later: string } {
  return type === 'housing'
    ? { earlier: t('common.directions.move_in'), later: t('common.directions.move_out') }
    : { earlier: t('reports.stages.handover'), later: t('reports.stages.return') };
}

/** A move-out or a return ends the rental, so nothing follows it. */
export function canHaveFollowUp({ direction, linkedReportId }: ReportKind): boolean {
  return direction !== 'move_out' && !linkedReportId;
}

/** "Vehicle", "Move-in", or "Return" for a linked vehicle or free report. */
export function getReportKindLabel(
  { type, direction, linkedReportId }: ReportKind,
  t: Translate
): string {
  if (direction) return t(`common.directions.${direction}`);
  return t(linkedReportId ? 'reports.stages.return' : `common.reportTypes.${type}`);
}
