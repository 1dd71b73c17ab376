import { act, waitFor } from '@testing-library/react-native';

import { useCreditBalance } from './useCreditBalance';
import { useConfirmReport, useCreateLinkedDraft } from './useDraftMutations';
import { useLocalReport } from './useLocalReports';
import { useReportDetail } from './useReportDetail';
import { useReportPages } from './useReportPages';
import {
  buildClient,
  buildDraft,
  buildReportDetail,
  buildSignature,
  buildSignedReport,
  buildZoneDetail,
  FakeReportServer,
  renderHookWithProviders,
} from '../../test-support';
import { getFileNames } from '../utils/reportPhotos';

describe('useCreateLinkedDraft', () => {
  const kitchen = buildZoneDetail({ name: 'Kitchen', note: 'Clean', condition: 'good' });
  const moveIn = buildReportDetail({ type: 'housing', direction: 'move_in', zones: [kitchen] });
  const routes = { 'GET /reports/{id}': moveIn };

  it('creates a move-out draft with the same zones, empty and linked', async () => {
    const { getResult } = await renderHookWithProviders(useCreateLinkedDraft, { routes });

    const draft = await act(() => getResult().mutateAsync(moveIn.id));

    expect(draft).toMatchObject({
      direction: 'move_out',
      linkedReport: { id: moveIn.id, zones: [{ note: 'Clean', condition: 'good' }] },
      zones: [{ name: 'Kitchen', linkedZoneId: kitchen.id, note: '', condition: null, photos: [] }],
    });
  });

  it('downloads the earlier photo and its thumbnail', async () => {
    const { getResult, services } = await renderHookWithProviders(useCreateLinkedDraft, { routes });

    const draft = await act(() => getResult().mutateAsync(moveIn.id));

    expect(getFileNames(draft)).toHaveLength(2);
    expect(services.photoFileStore.listFileNames()).toEqual(getFileNames(draft));
  });

  it.each([
    ['before', '2027-01-02T09:00:00.000Z', moveIn.client.email],
    ['after', '2027-06-01T09:00:00.000Z', 'book@example.com'],
  ])(
    'picks the latest address when the book was edited %s the signing',
    async (_order, updatedAt, expectedEmail) => {
      const { getResult } = await renderHookWithProviders(useCreateLinkedDraft, {
        routes: {
          ...routes,
          'GET /clients': [buildClient({ email: 'book@example.com', updatedAt })],
        },
      });

      const draft = await act(() => getResult().mutateAsync(moveIn.id));

      expect(draft.client.email).toBe(expectedEmail);
    }
  );

  it('works offline for a report that is still queued', async () => {
    const report = buildSignedReport();
    const { getResult } = await renderHookWithProviders(useCreateLinkedDraft, {
      localReports: [report],
      isOffline: true,
    });

    const draft = await act(() => getResult().mutateAsync(report.id));

    expect(draft.linkedReport).toMatchObject({ id: report.id, zones: report.zones });
  });
});

describe('from Confirm until the local copy is deleted', () => {
  async function recordRendersWhileSending() {
    const draft = buildDraft();
    const { getResult, results } = await renderHookWithProviders(
      () => ({
        confirmation: useConfirmReport(),
        isLocal: useLocalReport(draft.id, () => true) ?? false,
        isDraft: useLocalReport(draft.id, ({ status }) => status === 'draft'),
        isListed: useReportPages().data?.pages[0].items.some(({ id }) => id === draft.id),
        hasDetail: useReportDetail(draft.id).data !== undefined,
        creditCount: useCreditBalance()?.remainingCreditCount,
      }),
      { localReports: [draft], routes: new FakeReportServer().routes }
    );
    await waitFor(() => expect(getResult()).toMatchObject({ isListed: false, creditCount: 3 }));
    await act(() =>
      getResult().confirmation.mutate({ reportId: draft.id, signature: buildSignature() })
    );
    await waitFor(() => expect(getResult().isLocal).toBe(false));
    return results.filter(({ isDraft }) => !isDraft);
  }

  it('has the report in History in each render', async () => {
    const renders = await recordRendersWhileSending();

    expect(renders.filter(({ isLocal, isListed }) => !isLocal && !isListed)).toEqual([]);
  });

  it('has data for Report detail in each render', async () => {
    const renders = await recordRendersWhileSending();

    expect(renders.filter(({ isLocal, hasDetail }) => !isLocal && !hasDetail)).toEqual([]);
  });

  it('subtracts exactly one credit in each render', async () => {
    const renders = await recordRendersWhileSending();

    expect(new Set(renders.map(({ creditCount }) => creditCount))).toEqual(new Set([2]));
  });
});
