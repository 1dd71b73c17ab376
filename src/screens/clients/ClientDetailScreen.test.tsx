import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ClientDetailScreen } from './ClientDetailScreen';
import { buildClient, buildDraft, renderScreen } from '../../../test-support';

const CLIENT = buildClient({ phone: '06 39 98 12 34' });

function renderClientDetail(options = {}) {
  return renderScreen('ClientDetail', ClientDetailScreen, {
    params: { clientId: CLIENT.id },
    routes: { 'GET /clients': [CLIENT] },
    ...options,
  });
}

it.each([
  ['Call', 'tel:0639981234'],
  ['Send an e-mail', 'mailto:camille@example.com'],
])('"%s" opens %s', async (label, expectedUrl) => {
  const { services } = await renderClientDetail();

  await fireEvent.press(await screen.findByText(label));

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('lists only the drafts of this client', async () => {
  const otherClient = buildClient({ id: 'client-2', email: 'hugo@example.com' });
  await renderClientDetail({
    localReports: [
      buildDraft({ subject: 'Van 1' }),
      buildDraft({ subject: 'Van 2', client: otherClient }),
    ],
  });

  expect(await screen.findByText('Van 1')).toBeOnTheScreen();
  expect(screen.queryByText('Van 2')).toBeNull();
});

it('starts a report for this client', async () => {
  const { getCurrentRoute } = await renderClientDetail();

  await fireEvent.press(await screen.findByRole('button', { name: 'New report' }));

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'ReportSetup',
      params: { clientId: CLIENT.id },
    })
  );
});

it('explains that a client missing from the book was deleted', async () => {
  await renderClientDetail({ routes: { 'GET /clients': [] } });

  expect(await screen.findByText('This client was deleted')).toBeOnTheScreen();
});
