import { fireEvent, screen } from '@testing-library/react-native';

import { ExtraAddressesScreen } from './ExtraAddressesScreen';
import { createErrorResponse, renderScreen } from '../../../test-support';
import { createSettingsRoutes } from '../../../test-support/settingsRoutes';

async function renderAddresses(extraAddresses: string[]) {
  const routes = createSettingsRoutes({ extraAddresses });
  const rendered = await renderScreen('ExtraAddresses', ExtraAddressesScreen, { routes });
  await screen.findByRole('button', { name: 'Add an address' });
  return rendered;
}

function findRemoveButton(address: string) {
  return screen.findByRole('button', { name: `Remove ${address}` });
}

async function addAddress(address: string) {
  await fireEvent.press(screen.getByRole('button', { name: 'Add an address' }));
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), address);
  await fireEvent.press(screen.getByRole('button', { name: 'Add' }));
}

it('adds an address trimmed and in lower case', async () => {
  await renderAddresses([]);

  await addAddress(' Office@Example.com ');

  expect(await findRemoveButton('office@example.com')).toBeOnTheScreen();
});

it('keeps an address that another phone added in the meantime', async () => {
  const { api } = await renderAddresses([]);
  api.setRoutes(createSettingsRoutes({ extraAddresses: ['claims@example.com'] }));

  await addAddress('office@example.com');

  expect(await findRemoveButton('claims@example.com')).toBeOnTheScreen();
});

it.each([
  ['office@example', 'Enter a valid e-mail address.'],
  ['OFFICE@example.com', 'This address is already in the list.'],
])('rejects %s', async (address, expectedMessage) => {
  await renderAddresses(['office@example.com']);

  await addAddress(address);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('disables Add at 5 addresses', async () => {
  await renderAddresses(['a', 'b', 'c', 'd', 'e'].map((localPart) => `${localPart}@example.com`));

  expect(screen.getByRole('button', { name: 'Add an address' })).toBeDisabled();
});

it('shows the empty state after the last address is removed', async () => {
  await renderAddresses(['office@example.com']);

  await fireEvent.press(await findRemoveButton('office@example.com'));

  expect(await screen.findByText('No extra address yet')).toBeOnTheScreen();
});

it('restores a removed address on Undo', async () => {
  await renderAddresses(['office@example.com']);
  await fireEvent.press(await findRemoveButton('office@example.com'));
  await screen.findByText('No extra address yet');

  await fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await findRemoveButton('office@example.com')).toBeOnTheScreen();
});

it('reports a failed removal', async () => {
  const { api } = await renderAddresses(['office@example.com']);
  api.setRoutes({ 'PATCH /workspace': createErrorResponse(403, 'manager_required') });

  await fireEvent.press(await findRemoveButton('office@example.com'));

  expect(await screen.findByText('Only the manager can do this.')).toBeOnTheScreen();
});

it('keeps the list under a notice while offline', async () => {
  const { setOnline } = await renderAddresses(['office@example.com']);

  await setOnline(false);

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(await findRemoveButton('office@example.com')).toBeOnTheScreen();
});
