import type { Translate } from '../locales';
import type { ReportLink, ReportType } from '../types/api';

export type EarlierStage = 'move_in' | 'handover';
export type LaterStage = 'move_out' | 'return';

interface ReportKind extends Pick<ReportLink, 'type' | 'direction'> {
  linkedReport?: ReportLink | null;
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
export function canHaveFollowUp({ direction, linkedReport }: ReportKind): boolean {
  return direction !== 'move_out' && !linkedReport;
}

/** "Vehicle", "Move-in", or "Return" for a linked vehicle or free report. */
export function getReportKindLabel(
  { type, direction, linkedReport }: ReportKind,
  t: Translate
): string {
  if (direction) return t(`common.directions.${direction}`);
  return t(linkedReport ? 'reports.stages.return' : `common.reportTypes.${type}`);
}
