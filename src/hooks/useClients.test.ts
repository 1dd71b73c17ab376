import { waitFor } from '@testing-library/react-native';

import { useClients } from './useClients';
import { buildClient, buildDraft, renderHookWithProviders } from '../../test-support';

const camille = buildClient();
const hugo = buildClient({
  id: 'client-2',
  name: 'Hugo Bernard',
  email: 'hugo@example.com',
  lastReportAt: '2027-01-05T09:00:00.000Z',
});

it('includes a client that exists only in a local report', async () => {
  const { getResult } = await renderHookWithProviders(() => useClients().data, {
    routes: { 'GET /clients': [hugo] },
    localReports: [buildDraft({ client: camille })],
  });

  await waitFor(() =>
    expect(getResult()).toMatchObject([
      { id: camille.id, isLocal: true },
      { id: hugo.id, isLocal: false },
    ])
  );
});

it('lists a known client once, and first after a local report for that client', async () => {
  const { getResult } = await renderHookWithProviders(() => useClients().data, {
    routes: { 'GET /clients': [hugo, camille] },
    localReports: [buildDraft({ client: camille })],
  });

  await waitFor(() => expect(getResult()?.map(({ id }) => id)).toEqual([camille.id, hugo.id]));
});
