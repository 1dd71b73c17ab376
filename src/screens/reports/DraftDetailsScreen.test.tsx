import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DraftDetailsScreen } from './DraftDetailsScreen';
import { buildClient, buildDraft, renderScreen } from '../../../test-support';

async function renderDetails() {
  const draft = buildDraft();
  const { getLocalReport } = await renderScreen('DraftDetails', DraftDetailsScreen, {
    params: { reportId: draft.id },
    localReports: [draft],
    routes: {
      'GET /clients': [
        buildClient({ id: 'client-2', name: 'Hugo Bernard', email: 'hugo@example.com' }),
      ],
    },
  });
  await screen.findByText('Hugo Bernard');
  return { getDraft: () => getLocalReport(draft.id) };
}

it('stores the subject as it is typed', async () => {
  const { getDraft } = await renderDetails();

  await fireEvent.changeText(screen.getByLabelText('Plate number'), 'FT-209-ZA');

  expect(getDraft()?.subject).toBe('FT-209-ZA');
});

it('shows an error for a blank subject', async () => {
  await renderDetails();

  await fireEvent.changeText(screen.getByLabelText('Plate number'), ' ');

  expect(screen.getByText('Enter the plate number.')).toBeOnTheScreen();
});

it('changes the client', async () => {
  const { getDraft } = await renderDetails();

  await fireEvent.press(screen.getByText('Hugo Bernard'));

  expect(getDraft()?.client.email).toBe('hugo@example.com');
});

it('still lists a replaced client who is not in the book', async () => {
  await renderDetails();

  await fireEvent.press(screen.getByText('Hugo Bernard'));

  expect(screen.getByRole('radio', { name: /Camille Laurent/ })).not.toBeChecked();
});

it('corrects the client’s address', async () => {
  const { getDraft } = await renderDetails();

  await fireEvent.press(screen.getByLabelText('Edit client'));
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'c.laurent@example.com');
  await fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(getDraft()?.client.email).toBe('c.laurent@example.com'));
});
