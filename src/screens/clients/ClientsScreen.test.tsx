import { fireEvent, screen } from '@testing-library/react-native';

import { ClientsScreen } from './ClientsScreen';
import { buildClient, createErrorResponse, renderScreen } from '../../../test-support';

const CLIENTS = [
  buildClient(),
  buildClient({ id: 'client-2', name: 'Léa Moreau', email: 'moreau@example.com' }),
];

function renderClients(response: object) {
  return renderScreen('Clients', ClientsScreen, { routes: { 'GET /clients': response } });
}

it('shows the empty state for an empty book', async () => {
  await renderClients([]);

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

it('offers a retry when the book cannot be loaded', async () => {
  await renderClients(createErrorResponse(500, 'internal_error'));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('searches without regard to case and accents', async () => {
  await renderClients(CLIENTS);

  await fireEvent.changeText(screen.getByLabelText('Name, e-mail or phone'), 'LEA');

  expect(await screen.findByText('Léa Moreau')).toBeOnTheScreen();
  expect(screen.queryByText('Camille Laurent')).toBeNull();
});

it('opens the pressed client', async () => {
  const { getCurrentRoute } = await renderClients(CLIENTS);

  await fireEvent.press(await screen.findByText('Léa Moreau'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ClientDetail',
    params: { clientId: 'client-2' },
  });
});
