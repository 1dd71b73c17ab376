import { REPORT_TYPE_ICONS } from '../../constants/appearances';
import { useTranslation } from '../../contexts/LanguageContext';
import { useReportAuthors } from '../../hooks/useReportAuthors';
import { reportTypeSchema } from '../../utils/captureSchemas';
import type { ReportFilters } from '../../utils/reportFilters';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface FilterChipsProps {
  filters: ReportFilters;
  onFiltersChange: (filters: ReportFilters) => void;
}

/** The type filter, preceded by a removable chip for each filter set in the sheet. */
export function FilterChips({ filters, onFiltersChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const author = useReportAuthors().find(({ id }) => id === filters.authorId);

  function renderRemovableChip(filterName: keyof ReportFilters, label: string) {
    return (
      <Chip
        label={label}
        accessibilityLabel={t('history.filters.remove', { name: label })}
        color="primary"
        trailingIcon="close-circle"
        onPress={() => onFiltersChange({ ...filters, [filterName]: undefined })}
      />
    );
  }

  return (
    <ChipRow>
      {filters.status && renderRemovableChip('status', t(`common.statuses.${filters.status}`))}
      {author && renderRemovableChip('authorId', author.name)}
      <Chip
        label={t('history.filters.all')}
        isSelected={!filters.type}
        onPress={() => onFiltersChange({ ...filters, type: undefined })}
      />
      {reportTypeSchema.options.map((type) => (
        <Chip
          key={type}
          label={t(`common.reportTypes.${type}`)}
          icon={REPORT_TYPE_ICONS[type].outline}
          isSelected={filters.type === type}
          onPress={() => onFiltersChange({ ...filters, type })}
        />
      ))}
    </ChipRow>
  );
}
