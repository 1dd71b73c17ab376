import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ReportActionBar } from '../../components/reports/ReportActionBar';
import { ReportDetailList } from '../../components/reports/ReportDetailList';
import { ReportDetailSkeleton } from '../../components/reports/ReportDetailSkeleton';
import { useTranslation } from '../../contexts/LanguageContext';
import { useLocalReport } from '../../hooks/useLocalReports';
import { useReportDetail } from '../../hooks/useReportDetail';
import type { ScreenProps } from '../../types/navigation';
import { getReportKindLabel, toReportKind } from '../../utils/reportStages';

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const queuedReport = useLocalReport(reportId, (localReport) =>
    localReport.status === 'draft' ? undefined : localReport
  );
  const { data: serverReport, error, refetch } = useReportDetail(reportId);
  const report = queuedReport ?? serverReport;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={report?.subject ?? t('reports.title')}
          subtitle={
            report && `${getReportKindLabel(toReportKind(report), t)} · ${report.client.name}`
          }
        />
      }
      footer={report && <ReportActionBar report={report} />}>
      <QueryBoundary query={{ data: report, error, refetch }} skeleton={<ReportDetailSkeleton />}>
        {(loadedReport) => <ReportDetailList report={loadedReport} />}
      </QueryBoundary>
    </Screen>
  );
}
