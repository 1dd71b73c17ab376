import { useTranslation } from '../../contexts/LanguageContext';
import { useStartReport } from '../../hooks/useStartReport';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';
import { ReportIllustration } from '../illustrations/ReportIllustration';

interface HistoryEmptyStateProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function HistoryEmptyState({ isFiltered, onClearFilters }: HistoryEmptyStateProps) {
  const { t } = useTranslation();
  const { startReport, isCheckingCredit } = useStartReport();

  if (isFiltered) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="search" />}
        title={t('history.noResults.title')}
        message={t('history.noResults.message')}>
        <Button
          variant="secondary"
          size="small"
          label={t('history.noResults.clear')}
          onPress={onClearFilters}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration={<ReportIllustration />}
      title={t('history.empty.title')}
      message={t('history.empty.message')}>
      <Button
        icon="add"
        label={t('common.actions.newReport')}
        isBusy={isCheckingCredit}
        onPress={startReport}
      />
    </EmptyState>
  );
}
