import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { useReportPages } from './useReportPages';
import { buildReportSummary, renderHookWithProviders } from '../../test-support';
import type { ReportFilters } from '../utils/reportFilters';

const expectedReport = buildReportSummary({
  type: 'housing',
  status: 'signed',
  clientId: 'client-2',
  clientName: 'Léa Moreau',
  authorId: 'user-2',
});

function useFilteredReports() {
  const [filters, setFilters] = useState<ReportFilters>({});
  return { setFilters, reports: useReportPages(filters).data?.pages[0].items };
}

it.each<ReportFilters>([
  { type: 'housing' },
  { status: 'sending' },
  { clientId: 'client-2' },
  { authorId: 'user-2' },
  { search: ' LEA ' },
])('filters the cached History by %j while offline', async (filters) => {
  const { getResult, setOnline } = await renderHookWithProviders(useFilteredReports, {
    routes: { 'GET /reports': { items: [buildReportSummary(), expectedReport], nextCursor: null } },
  });
  await waitFor(() => expect(getResult().reports).toHaveLength(2));
  await setOnline(false);

  await act(() => getResult().setFilters(filters));

  expect(getResult().reports).toEqual([expectedReport]);
});
