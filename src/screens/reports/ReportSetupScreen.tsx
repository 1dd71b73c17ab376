import { CopiedSetupForm } from '../../components/setup/CopiedSetupForm';
import { SetupForm } from '../../components/setup/SetupForm';
import { SetupSkeleton } from '../../components/setup/SetupLayout';
import { useLastReportType } from '../../hooks/useLastReportType';
import type { ScreenProps } from '../../types/navigation';

export function ReportSetupScreen({ route }: ScreenProps<'ReportSetup'>) {
  const { clientId, sourceReportId } = route.params ?? {};
  const { lastReportType } = useLastReportType();

  if (sourceReportId)
    return <CopiedSetupForm sourceReportId={sourceReportId} clientId={clientId} />;
  if (!lastReportType) return <SetupSkeleton />;
  return <SetupForm initialType={lastReportType} clientId={clientId} />;
}
