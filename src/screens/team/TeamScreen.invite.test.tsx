import { fireEvent, screen } from '@testing-library/react-native';

import { TeamScreen } from './TeamScreen';
import { createErrorResponse, createFakeServices, renderScreen } from '../../../test-support';
import { buildTeam, createMockBilling, TEAM_STATUS } from '../../../test-support/planBuilders';
import { unsupportedBilling } from '../../services/billing';
import type { Billing } from '../../types/billing';

const SENT_MESSAGE = 'Invitation sent to hugo@example.com.';
const SEAT_LIMIT_ROUTES = {
  'POST /invitations': () => createErrorResponse(409, 'seat_limit_reached'),
};

async function openInviteSheet(billing: Billing = createMockBilling(), team = buildTeam()) {
  const rendered = await renderScreen('Team', TeamScreen, {
    services: { ...createFakeServices(), billing },
    routes: { 'GET /team': team, 'POST /invitations': {} },
  });
  await fireEvent.press(await screen.findByRole('button', { name: 'Invite a colleague' }));
  return rendered;
}

async function submitInvitation(email = 'hugo@example.com') {
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
}

it('sends the address trimmed and in lower case, with the language', async () => {
  const { api } = await openInviteSheet();

  await submitInvitation(' Hugo@Example.com ');

  await screen.findByText(SENT_MESSAGE);
  expect(api.getRequests('POST /invitations')[0].body).toEqual({
    email: 'hugo@example.com',
    language: 'en',
  });
});

it('rejects an invalid address', async () => {
  await openInviteSheet();

  await submitInvitation('hugo@example');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

it('keeps the address beside an error from the server', async () => {
  const { api } = await openInviteSheet();
  api.setRoutes({ 'POST /invitations': createErrorResponse(409, 'already_member') });

  await submitInvitation();

  expect(await screen.findByText(/already in your team/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('hugo@example.com');
});

it('buys the next seat and then sends the refused invitation', async () => {
  const { api, services } = await openInviteSheet();
  api.setRoutes(SEAT_LIMIT_ROUTES);
  await submitInvitation();
  await screen.findByText(/your plan costs €81.99 a month/);
  api.setRoutes({
    'POST /entitlements': { ...TEAM_STATUS, productId: 'team_6' },
    'POST /invitations': {},
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Add a seat' }));

  expect(await screen.findByText(SENT_MESSAGE)).toBeOnTheScreen();
  expect(services.billing.buy).toHaveBeenCalledWith('team_6');
});

it('opens Plans from "Add a seat" when the store gives no price', async () => {
  const { api, getCurrentRoute } = await openInviteSheet(unsupportedBilling);
  api.setRoutes(SEAT_LIMIT_ROUTES);
  await submitInvitation();

  await fireEvent.press(await screen.findByRole('button', { name: 'Add a seat' }));

  expect(getCurrentRoute()?.name).toBe('Plans');
});

it('offers no seat beyond the largest Team product', async () => {
  const { api } = await openInviteSheet(createMockBilling(), buildTeam({ seatLimit: 25 }));
  api.setRoutes(SEAT_LIMIT_ROUTES);

  await submitInvitation();

  expect(await screen.findByText(/the most a team can have/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a seat' })).toBeNull();
});
