import { screen, waitFor } from '@testing-library/react-native';

import {
  buildDraft,
  buildLinkedSnapshot,
  buildMediaLink,
  buildPlanStatus,
  buildReportDetail,
  createErrorResponse,
  neverRespond,
} from '../../../test-support';
import { pressButton } from '../../../test-support/pressButton';
import {
  buildDelivery,
  DELIVERIES_ROUTE,
  renderReportDetail,
  REPORT_ID,
} from '../../../test-support/reportDetail';
import { toReportLink } from '../../utils/signing';

const MOVE_IN = { type: 'housing', direction: 'move_in' } as const;
const MOVE_OUT = { type: 'housing', direction: 'move_out' } as const;

describe('ReportDetailScreen', () => {
  it('shows a skeleton while the report loads', async () => {
    await renderReportDetail({}, { routes: { 'GET /reports/{id}': neverRespond } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the report on retry after an error', async () => {
    const routes = { 'GET /reports/{id}': createErrorResponse(500, 'internal_error') };
    const { api } = await renderReportDetail({}, { routes });
    await screen.findByText('We could not load this');
    api.setRoutes({ 'GET /reports/{id}': buildReportDetail({ id: REPORT_ID }) });

    await pressButton('Try again');

    expect(await screen.findByText('Signed and sent')).toBeOnTheScreen();
  });

  it('keeps the report on screen offline', async () => {
    const { setOnline } = await renderReportDetail();
    await screen.findByText('Signed and sent');

    await setOnline(false);

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Signed and sent')).toBeOnTheScreen();
  });

  it('shows the fields, the photos and the comment', async () => {
    await renderReportDetail({
      reportFields: [{ label: 'Fuel', value: '75%' }],
      generalComment: 'Both keys handed over.',
    });

    expect(await screen.findByText('75%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Front, photo 1')).toBeOnTheScreen();
    expect(screen.getByText('Both keys handed over.')).toBeOnTheScreen();
  });

  it('updates a delivery’s state on a reports_changed event', async () => {
    const { api, emitReportsChanged } = await renderReportDetail();
    await screen.findByText('Sent');
    api.setRoutes({ [DELIVERIES_ROUTE]: [buildDelivery({ state: 'bounced' })] });

    await emitReportsChanged();

    expect(await screen.findByText('Bounced')).toBeOnTheScreen();
    expect(screen.getByText('Your client did not get it')).toBeOnTheScreen();
  });

  it.each([
    ['all_bounced', 'Nobody received it'],
    ['delivery_failed', 'The e-mails could not be sent'],
  ] as const)('explains the failure %s', async (failureReason, expectedTitle) => {
    await renderReportDetail({ status: 'failed', failureReason });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('disables Share PDF until the PDF exists', async () => {
    await renderReportDetail({
      status: 'sending',
      pdfKey: null,
      pageCount: null,
      previewPages: [],
    });

    expect(await screen.findByText('Preparing the PDF')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  it('shares the PDF through a fresh link', async () => {
    const link = buildMediaLink('pdf-key');
    const { services } = await renderReportDetail(
      {},
      { routes: { 'GET /media/pdf-key/link': link } }
    );

    await pressButton('Share PDF');

    await waitFor(() =>
      expect(services.pdfSharing.sharePdf).toHaveBeenCalledWith(
        link.url,
        'GH-482-KL 2027-01-09.pdf'
      )
    );
  });

  it('opens Setup with the report as its source', async () => {
    const { getCurrentRoute } = await renderReportDetail();

    await pressButton(/New report like this one/);

    await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ sourceReportId: REPORT_ID }));
  });

  describe('follow-up', () => {
    it.each([
      [/Duplicate as move-out/, MOVE_IN],
      [/Start return report/, { type: 'vehicle' }],
      [/Start return report/, { type: 'free' }],
    ] as const)('opens a linked draft from %s for %j', async (buttonName, overrides) => {
      const { getCurrentRoute, getLocalReports } = await renderReportDetail(overrides);

      await pressButton(buttonName);

      await waitFor(() => expect(getCurrentRoute()?.name).toBe('ZonesEditor'));
      expect(getLocalReports()).toMatchObject([{ linkedReport: { id: REPORT_ID } }]);
    });

    it('offers none on a move-out report', async () => {
      await renderReportDetail(MOVE_OUT);
      await screen.findByText('Signed and sent');

      expect(screen.queryByText(/Duplicate as move-out|Start return report/)).not.toBeOnTheScreen();
    });

    it('opens Plans and creates no draft when no credit is left', async () => {
      const routes = { 'GET /plan': buildPlanStatus({ remainingCreditCount: 0 }) };
      const { getCurrentRoute, getLocalReports } = await renderReportDetail(MOVE_IN, { routes });

      await pressButton(/Duplicate as move-out/);

      await waitFor(() => expect(getCurrentRoute()?.name).toBe('Plans'));
      expect(getLocalReports()).toEqual([]);
    });

    it('reopens an existing linked draft', async () => {
      const draft = buildDraft({ linkedReport: buildLinkedSnapshot({ id: REPORT_ID }) });
      const { getCurrentRoute } = await renderReportDetail({}, { localReports: [draft] });

      await pressButton(/Continue the return report/);

      expect(getCurrentRoute()).toMatchObject({
        name: 'ZonesEditor',
        params: { reportId: draft.id },
      });
    });

    const link = toReportLink(buildReportDetail());

    it.each([
      [/Move-in report/, { ...MOVE_OUT, linkedReport: link }],
      [/Move-out report/, { ...MOVE_IN, followUpReports: [link] }],
    ])('opens the linked report from %s', async (buttonName, overrides) => {
      const { getCurrentRoute } = await renderReportDetail(overrides);

      await pressButton(buttonName);

      expect(getCurrentRoute()?.params).toEqual({ reportId: link.id });
    });
  });
});
