import { FollowUpRow } from './FollowUpRow';
import { ReportLinkRow } from './ReportLinkRow';
import { useLocalReports } from '../../hooks/useLocalReports';
import type { LockedReport } from '../../types/reportContent';
import { hasItem } from '../../utils/arrays';
import { canHaveFollowUp, getStages, toReportKind } from '../../utils/reportStages';
import { isServerReport } from '../../utils/sendState';
import { toReportLink } from '../../utils/signing';
import { ListCard } from '../common/ListCard';

interface RelatedReportsCardProps {
  report: LockedReport;
}

/** The earlier report, the signed follow-ups, and the action that starts one. */
export function RelatedReportsCard({ report }: RelatedReportsCardProps) {
  const queuedFollowUps = useLocalReports((reports) =>
    reports.flatMap((localReport) =>
      localReport.status !== 'draft' && localReport.linkedReport?.id === report.id
        ? [toReportLink(localReport)]
        : []
    )
  );
  const serverFollowUps = isServerReport(report) ? report.followUpReports : [];
  const followUps = [
    ...serverFollowUps.filter(({ id }) => !hasItem(queuedFollowUps, id)),
    ...queuedFollowUps,
  ];
  const stages = getStages(report.type);
  const isFollowUpOffered = canHaveFollowUp(toReportKind(report));
  // The server refuses a link to a report that it does not have or that the author cannot see.
  const isRefused =
    report.failureReason === 'removed_from_team' || report.failureReason === 'rejected';
  if (isRefused || !(report.linkedReport || isFollowUpOffered)) return null;

  return (
    <ListCard>
      {report.linkedReport && <ReportLinkRow link={report.linkedReport} stage={stages.earlier} />}
      {followUps.map((link) => (
        <ReportLinkRow key={link.id} link={link} stage={stages.later} />
      ))}
      {isFollowUpOffered && <FollowUpRow reportId={report.id} stage={stages.later} />}
    </ListCard>
  );
}
