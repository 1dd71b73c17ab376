import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ClientFormScreen } from './ClientFormScreen';
import { buildClient, buildDraft, createErrorResponse, renderScreen } from '../../../test-support';

async function submitClient(name: string, email: string) {
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('creates a client from normalized input', async () => {
  const { api } = await renderScreen('ClientForm', ClientFormScreen, {
    routes: { 'POST /clients': buildClient() },
  });

  await submitClient(' Camille Laurent ', ' Camille@Example.com');

  expect(await screen.findByText('Client saved.')).toBeOnTheScreen();
  expect(api.getRequests('POST /clients')[0].body).toMatchObject({
    name: 'Camille Laurent',
    email: 'camille@example.com',
  });
});

it('requires a name', async () => {
  await renderScreen('ClientForm', ClientFormScreen);

  await submitClient(' ', 'hugo@example.com');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('keeps the input when the save fails', async () => {
  await renderScreen('ClientForm', ClientFormScreen, { isOffline: true });

  await submitClient('Hugo Bernard', 'hugo@example.com');

  expect(await screen.findByText(/Check your network/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hugo Bernard');
});

it('asks before discarding typed input', async () => {
  await renderScreen('ClientForm', ClientFormScreen);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Hugo');

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('offers the existing client for an address that is in the book', async () => {
  const client = buildClient();
  const { getCurrentRoute } = await renderScreen('ClientForm', ClientFormScreen, {
    routes: { 'GET /clients': [client] },
  });
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'CAMILLE@example.com ');

  await fireEvent.press(await screen.findByRole('button', { name: 'Open Camille Laurent' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ClientDetail',
    params: { clientId: client.id },
  });
});

it("applies a corrected address to the client's draft", async () => {
  const draft = buildDraft();
  const { getLocalReport } = await renderScreen('ClientForm', ClientFormScreen, {
    params: { clientId: draft.client.id },
    localReports: [draft],
    routes: { 'PUT /clients/{id}': ({ body }) => buildClient(body) },
  });

  await submitClient('Camille Laurent', 'c.laurent@example.com');

  await screen.findByText('Client saved.');
  expect(getLocalReport(draft.id)?.client.email).toBe('c.laurent@example.com');
});

it('offers a client whom a colleague added after the book was cached', async () => {
  const { api } = await renderScreen('ClientForm', ClientFormScreen);
  await waitFor(() => expect(api.getRequests('GET /clients')).toHaveLength(1));
  api.setRoutes({
    'POST /clients': createErrorResponse(409, 'client_exists'),
    'GET /clients': [buildClient()],
  });

  await submitClient('C. Laurent', 'camille@example.com');

  expect(await screen.findByRole('button', { name: 'Open Camille Laurent' })).toBeOnTheScreen();
});
