import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HistoryScreen } from './HistoryScreen';
import {
  buildDraft,
  buildPlanStatus,
  buildReportSummary,
  buildSignedReport,
  createErrorResponse,
  neverRespond,
  renderScreen,
} from '../../../test-support';
import type { RenderOptions } from '../../../test-support/renderWithProviders';

function renderHistory(options?: RenderOptions) {
  return renderScreen('History', HistoryScreen, options);
}

function buildPage(subject: string, nextCursor: string | null = null) {
  return { items: [buildReportSummary({ subject })], nextCursor };
}

describe('list', () => {
  it('shows the empty state for a new account', async () => {
    await renderHistory();

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });

  it('shows a skeleton while the first page loads', async () => {
    await renderHistory({ routes: { 'GET /reports': neverRespond } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the list on retry after an error', async () => {
    const { api } = await renderHistory({
      routes: { 'GET /reports': createErrorResponse(500, 'internal_error') },
    });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.setRoutes({ 'GET /reports': buildPage('FT-209-ZA') });

    await fireEvent.press(retryButton);

    expect(await screen.findByText('FT-209-ZA')).toBeOnTheScreen();
  });

  it('appends the page of nextCursor', async () => {
    const { api } = await renderHistory({
      routes: { 'GET /reports': buildPage('Van 2', 'cursor-1') },
    });
    const loadButton = await screen.findByRole('button', { name: 'Show older reports' });
    api.setRoutes({ 'GET /reports': buildPage('Van 1') });

    await fireEvent.press(loadButton);

    await waitFor(() => expect(screen.getAllByText(/^Van/)).toHaveLength(2));
    expect(api.getRequests('GET /reports').at(-1)?.query.cursor).toBe('cursor-1');
  });

  it('opens a draft in the zones editor', async () => {
    const draft = buildDraft();
    const { getCurrentRoute } = await renderHistory({ localReports: [draft] });

    await fireEvent.press(await screen.findByText(draft.subject));

    expect(getCurrentRoute()).toMatchObject({
      name: 'ZonesEditor',
      params: { reportId: draft.id },
    });
  });

  it('opens a sent report in the detail screen', async () => {
    const { getCurrentRoute } = await renderHistory({
      routes: { 'GET /reports': buildPage('FT-209-ZA') },
    });

    await fireEvent.press(await screen.findByText('FT-209-ZA'));

    expect(getCurrentRoute()?.name).toBe('ReportDetail');
  });

  it('restores the list when filters without results are cleared', async () => {
    const draft = buildDraft();
    await renderHistory({ localReports: [draft] });
    await fireEvent.press(screen.getByRole('radio', { name: 'Housing' }));

    await fireEvent.press(await screen.findByRole('button', { name: 'Clear search and filters' }));

    expect(await screen.findByText(draft.subject)).toBeOnTheScreen();
  });
});

describe('credits', () => {
  it.each([
    ['1 free report', {}],
    ['Unlimited', { isUnlimited: true }],
    ['No reports left', { remainingCreditCount: 0, discoveryCreditCount: 0 }],
    ['13 of 20 left', { remainingCreditCount: 13, discoveryCreditCount: 0, periodAllowance: 20 }],
    ['3 reports left', { remainingCreditCount: 3, singleCreditCount: 2 }],
  ])('shows the balance "%s"', async (expectedLabel, planStatus) => {
    await renderHistory({ routes: { 'GET /plan': buildPlanStatus(planStatus) } });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['ReportSetup', 1],
    ['Plans', 0],
  ])(
    'New report opens %s when the credit count is %i',
    async (expectedRoute, remainingCreditCount) => {
      const { getCurrentRoute } = await renderHistory({
        routes: { 'GET /plan': buildPlanStatus({ remainingCreditCount }) },
      });
      await screen.findByText('No reports yet');

      await fireEvent.press(screen.getByRole('button', { name: 'New report' }));

      await waitFor(() => expect(getCurrentRoute()?.name).toBe(expectedRoute));
    }
  );
});

describe('banners', () => {
  it('shows "Waiting for connection" for a report signed offline', async () => {
    await renderHistory({ localReports: [buildSignedReport()], isOffline: true });

    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
  });

  it('shows the upload progress of a queued report', async () => {
    await renderHistory({
      localReports: [buildSignedReport()],
      routes: { 'POST /photos': neverRespond },
    });

    expect(await screen.findByText('Keep the app open.')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 1 photos uploaded.')).toBeOnTheScreen();
  });

  it('links to a report whose upload failed', async () => {
    const report = buildSignedReport({ status: 'failed', failureReason: 'upload_failed' });
    const { getCurrentRoute } = await renderHistory({ localReports: [report] });

    await fireEvent.press(screen.getByRole('button', { name: 'See why' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'ReportDetail',
      params: { reportId: report.id },
    });
  });
});
