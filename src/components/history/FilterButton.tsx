import { useState } from 'react';
import { Keyboard } from 'react-native';

import { FilterOptions } from './FilterOptions';
import { useTranslation } from '../../contexts/LanguageContext';
import { useReportAuthors } from '../../hooks/useReportAuthors';
import type { ReportFilters } from '../../utils/reportFilters';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';

const STATUSES = ['draft', 'sending', 'sent', 'failed'] as const;

interface FilterButtonProps {
  filters: ReportFilters;
  onFiltersChange: (filters: ReportFilters) => void;
}

/** Opens a sheet with the status filter and, when there are several authors, the author filter. */
export function FilterButton({ filters, onFiltersChange }: FilterButtonProps) {
  const { t } = useTranslation();
  const authors = useReportAuthors();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton
        icon={filters.status || filters.authorId ? 'options' : 'options-outline'}
        color="primary"
        label={t('history.filters.title')}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('history.filters.title')}
        footer={<Button label={t('history.filters.showResults')} onPress={closeSheet} />}
        onClose={closeSheet}>
        <FilterOptions
          title={t('history.filters.status')}
          options={[
            { label: t('history.filters.all') },
            ...STATUSES.map((status) => ({ label: t(`common.statuses.${status}`), value: status })),
          ]}
          selectedValue={filters.status}
          onSelect={(status) => onFiltersChange({ ...filters, status })}
        />
        {authors.length > 1 && (
          <FilterOptions
            title={t('history.filters.author')}
            options={[
              { label: t('history.filters.everyone') },
              ...authors.map(({ id, name }) => ({ label: name, value: id })),
            ]}
            selectedValue={filters.authorId}
            onSelect={(authorId) => onFiltersChange({ ...filters, authorId })}
          />
        )}
      </Sheet>
    </>
  );
}
