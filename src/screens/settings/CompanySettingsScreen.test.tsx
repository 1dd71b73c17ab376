import { fireEvent, screen } from '@testing-library/react-native';

import { CompanySettingsScreen } from './CompanySettingsScreen';
import { createErrorResponse, neverRespond, renderScreen } from '../../../test-support';
import { pressButton } from '../../../test-support/pressButton';
import { createSettingsRoutes } from '../../../test-support/settingsRoutes';

function renderCompany(routes = createSettingsRoutes()) {
  return renderScreen('CompanySettings', CompanySettingsScreen, { routes });
}

it('shows a skeleton while loading', async () => {
  await renderCompany({ 'GET /workspace': neverRespond });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the form when a retry succeeds', async () => {
  const { api } = await renderCompany({
    'GET /workspace': createErrorResponse(500, 'internal_error'),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setRoutes(createSettingsRoutes());

  await fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Company name')).toHaveDisplayValue('Rhône Location');
});

it('saves the name and the address', async () => {
  const { api } = await renderCompany();
  await fireEvent.changeText(await screen.findByLabelText('Company name'), ' Saône Auto ');

  await pressButton('Save');

  await screen.findByText('Company saved');
  expect(api.getRequests('PATCH /workspace')[0].body).toEqual({
    name: 'Saône Auto',
    address: '12 quai Perrache',
  });
});

it('shows the uploaded logo in the preview', async () => {
  await renderCompany();

  await pressButton('Add a logo');

  expect(await screen.findByLabelText('Company logo')).toBeOnTheScreen();
});

it('keeps a typed name when the logo changes', async () => {
  await renderCompany();
  await fireEvent.changeText(await screen.findByLabelText('Company name'), 'Saône Auto');

  await pressButton('Add a logo');

  await screen.findByLabelText('Company logo');
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Saône Auto');
});

it('reports an image that cannot be decoded', async () => {
  const { services } = await renderCompany();
  services.photoPicker.pickLogo.mockRejectedValue(new Error('Loading bitmap failed'));

  await pressButton('Add a logo');

  expect(await screen.findByText(/^This image cannot be read/)).toBeOnTheScreen();
});

it('reports a logo that the server refuses', async () => {
  await renderCompany({
    ...createSettingsRoutes(),
    'PUT /workspace/logo': createErrorResponse(422, 'image_too_large'),
  });

  await pressButton('Add a logo');

  expect(await screen.findByText(/^This image is too large/)).toBeOnTheScreen();
});

it('removes the logo after confirmation', async () => {
  await renderCompany(createSettingsRoutes({ logoKey: 'logo-key' }));

  await pressButton('Remove logo');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Add a logo' })).toBeOnTheScreen();
});
