import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useAccount } from '../contexts/AccountContext';
import type { ReportFilters } from '../utils/reportFilters';

const SEARCH_DEBOUNCE_MS = 250;

/** `filters` follows each keystroke; `appliedFilters` has the debounced search text. */
export function useHistoryFilters() {
  const workspaceId = useAccount().workspace.id;
  // Keyed by workspace, because an author filter is meaningless in another one.
  const [filtersByWorkspace, setFiltersByWorkspace] = useState<Record<string, ReportFilters>>({});
  const filters = filtersByWorkspace[workspaceId] ?? {};
  const [debouncedSearch] = useDebounce(filters.search, SEARCH_DEBOUNCE_MS);

  return {
    filters,
    appliedFilters: { ...filters, search: filters.search && debouncedSearch },
    isFiltered: Object.values(filters).some(Boolean),
    setFilters: (nextFilters: ReportFilters) =>
      setFiltersByWorkspace({ [workspaceId]: nextFilters }),
  };
}
