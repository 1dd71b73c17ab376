import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient, createErrorResponse } from '../../../test-support';
import { pressButton } from '../../../test-support/pressButton';
import {
  buildDelivery,
  DELIVERIES_ROUTE,
  renderReportDetail,
  SEND_ROUTE,
} from '../../../test-support/reportDetail';

const UNAVAILABLE_ROUTES = { [SEND_ROUTE]: createErrorResponse(503, 'service_unavailable') };

async function resendToEveryone() {
  await pressButton('Resend');
  await pressButton('Resend to everyone');
}

async function sendToAddress(email: string) {
  await fireEvent.changeText(screen.getByLabelText('Client’s e-mail'), email);
  await pressButton('Send to this address');
}

describe('Resend in ReportDetailScreen', () => {
  it('sends no clientEmail when the address is unchanged', async () => {
    const { api } = await renderReportDetail();

    await resendToEveryone();

    await screen.findByText('The report is on its way.');
    expect(api.getRequests(SEND_ROUTE)[0].body).toEqual({ idempotencyKey: expect.any(String) });
  });

  it('ignores a second tap while the sheet closes', async () => {
    const { api } = await renderReportDetail();
    await pressButton('Resend');
    const confirmButton = screen.getByRole('button', { name: 'Resend to everyone' });
    await fireEvent.press(confirmButton);
    await screen.findByText('The report is on its way.');

    await fireEvent.press(confirmButton);

    await waitFor(() => expect(confirmButton).not.toBeOnTheScreen());
    expect(api.getRequests(SEND_ROUTE)).toHaveLength(1);
  });

  it('sends a corrected address trimmed and lowercased', async () => {
    const { api } = await renderReportDetail();
    await pressButton('Resend');

    await sendToAddress(' C.Laurent@Example.com ');

    await screen.findByText('The report is on its way.');
    expect(api.getRequests(SEND_ROUTE)[0].body.clientEmail).toBe('c.laurent@example.com');
  });

  it('prefills the address of the last correction', async () => {
    const routes = { [DELIVERIES_ROUTE]: [buildDelivery({ email: 'corrected@example.com' })] };
    await renderReportDetail({}, { routes });

    await pressButton('Resend');

    expect(await screen.findByDisplayValue('corrected@example.com')).toBeOnTheScreen();
  });

  it('rejects an invalid address without a request', async () => {
    const { api } = await renderReportDetail();
    await pressButton('Resend');

    await sendToAddress('camille@');

    expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
    expect(api.getRequests(SEND_ROUTE)).toEqual([]);
  });

  it('reuses the idempotency key when a failed request is retried', async () => {
    const { api } = await renderReportDetail({}, { routes: UNAVAILABLE_ROUTES });
    await resendToEveryone();
    await screen.findByRole('alert');

    await pressButton('Resend to everyone');

    await waitFor(() => expect(api.getRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = api.getRequests(SEND_ROUTE);
    expect(secondRequest.body.idempotencyKey).toBe(firstRequest.body.idempotencyKey);
  });

  it('uses a new idempotency key when the address changes after a failed request', async () => {
    const { api } = await renderReportDetail({}, { routes: UNAVAILABLE_ROUTES });
    await resendToEveryone();
    await screen.findByRole('alert');

    await sendToAddress('corrected@example.com');

    await waitFor(() => expect(api.getRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = api.getRequests(SEND_ROUTE);
    expect(secondRequest.body.idempotencyKey).not.toBe(firstRequest.body.idempotencyKey);
  });

  it('shows the daily limit in the sheet', async () => {
    const routes = {
      [SEND_ROUTE]: createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 18_000 }),
    };
    await renderReportDetail({}, { routes });

    await resendToEveryone();

    expect(await screen.findByText(/daily limit. Try again in 5 hours/)).toBeOnTheScreen();
  });

  it.each([
    { status: 'signed' },
    { status: 'failed', failureReason: 'insufficient_credits' },
  ] as const)('skips the sheet for the first send of a report with %j', async (overrides) => {
    const { api } = await renderReportDetail(overrides);

    await pressButton('Resend');

    await waitFor(() => expect(api.getRequests(SEND_ROUTE)).toHaveLength(1));
  });
});

describe('a corrected address in ReportDetailScreen', () => {
  const client = buildClient({ notes: 'Gate code 4821' });
  const email = 'corrected@example.com';
  const routes = {
    [DELIVERIES_ROUTE]: [buildDelivery({ email })],
    'GET /clients': [client],
    'PUT /clients/{id}': { ...client, email },
  };

  it('replaces only the address in the client book', async () => {
    const { api } = await renderReportDetail({}, { routes });

    await pressButton(/Save the new address/);

    await screen.findByText('Address saved for the next reports.');
    expect(api.getRequests('PUT /clients/{id}')).toMatchObject([
      { body: { name: client.name, notes: client.notes, email } },
    ]);
  });

  it('is not offered for the client book when it bounced too', async () => {
    const deliveries = [buildDelivery({ email, state: 'bounced' })];
    await renderReportDetail({}, { routes: { ...routes, [DELIVERIES_ROUTE]: deliveries } });

    await screen.findByText('Bounced');

    expect(screen.queryByText('Save the new address')).toBeNull();
  });
});
