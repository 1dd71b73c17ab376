import { SetupForm } from './SetupForm';
import { SetupLayout, SetupSkeleton } from './SetupLayout';
import { useReportTemplate } from '../../hooks/useReportTemplate';
import { ErrorState } from '../common/ErrorState';

interface CopiedSetupFormProps {
  sourceReportId: string;
  clientId?: string;
}

export function CopiedSetupForm({ sourceReportId, clientId }: CopiedSetupFormProps) {
  const { data: template, error, refetch } = useReportTemplate(sourceReportId);

  if (template)
    return <SetupForm initialType={template.type} template={template} clientId={clientId} />;
  if (!error) return <SetupSkeleton />;
  return (
    <SetupLayout>
      <ErrorState error={error} onRetry={refetch} />
    </SetupLayout>
  );
}
