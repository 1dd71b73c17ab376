import { screen, waitFor } from '@testing-library/react-native';

import { TeamScreen } from './TeamScreen';
import {
  buildAccount,
  buildWorkspace,
  chooseSheetAction,
  createErrorResponse,
  renderScreen,
} from '../../../test-support';
import { buildTeam, TEAM_MEMBER, TEAM_OWNER } from '../../../test-support/planBuilders';
import { pressButton } from '../../../test-support/pressButton';

const INVITATION = {
  id: 'invitation-1',
  email: 'hugo@example.com',
  expiresAt: '2027-01-23T12:00:00Z',
};

function renderTeam(team = buildTeam()) {
  return renderScreen('Team', TeamScreen, { routes: { 'GET /team': team } });
}

async function chooseMemberAction(label: string) {
  await pressButton('Manage Inès Garcia');
  await chooseSheetAction(label);
}

it('counts members and invitations against the seat limit', async () => {
  await renderTeam(buildTeam({ invitations: [INVITATION] }));

  expect(await screen.findByText('3 of 5 seats used')).toBeOnTheScreen();
});

it('offers actions on other members only', async () => {
  await renderTeam();

  const button = await screen.findByRole('button', { name: /^Manage/ });

  expect(button).toHaveAccessibleName('Manage Inès Garcia');
});

it('leads to Plans without a Team plan', async () => {
  const { getCurrentRoute } = await renderTeam(
    buildTeam({ hasTeamPlan: false, members: [TEAM_OWNER] })
  );

  await pressButton('See the Team plan');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Plans',
    params: { reason: 'team_plan_required' },
  });
});

it.each([
  ['lapsed', false, 'Your Team plan has ended'],
  ['shrunk', true, '1 member has no seat'],
])(
  'marks the members without a seat after the plan has %s',
  async (_cause, hasTeamPlan, expectedNotice) => {
    const members = [TEAM_OWNER, { ...TEAM_MEMBER, hasSeat: false }];
    await renderTeam(buildTeam({ hasTeamPlan, members }));

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByText('No seat')).toBeOnTheScreen();
  }
);

it('cancels an invitation after confirmation', async () => {
  const { api } = await renderTeam(buildTeam({ invitations: [INVITATION] }));
  await pressButton('Withdraw the invitation to hugo@example.com');
  api.setRoutes({ 'DELETE /invitations/invitation-1': null, 'GET /team': buildTeam() });

  await pressButton('Withdraw invitation');

  expect(await screen.findByText('Invitation withdrawn.')).toBeOnTheScreen();
  expect(await screen.findByText('2 of 5 seats used')).toBeOnTheScreen();
});

it('removes a member after confirmation', async () => {
  const { api } = await renderTeam();
  api.setRoutes({ 'DELETE /members/membership-2': null });
  await chooseMemberAction('Remove from the team');

  await pressButton('Remove');

  expect(await screen.findByText('Inès Garcia was removed from the team.')).toBeOnTheScreen();
});

it('shows a failed removal in the sheet', async () => {
  const { api } = await renderTeam();
  api.setRoutes({ 'DELETE /members/{id}': createErrorResponse(500, 'internal_error') });
  await chooseMemberAction('Remove from the team');

  await pressButton('Remove');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
});

it('returns to History after a transfer of management', async () => {
  const { api, getRouteNames } = await renderTeam();
  await chooseMemberAction('Make manager');
  api.setRoutes({
    'POST /members/membership-2/transfer': null,
    'GET /account': buildAccount({
      workspaces: [buildWorkspace({ role: 'member' }), buildWorkspace({ id: 'own-workspace' })],
    }),
  });

  await pressButton('Transfer management');

  await waitFor(() => expect(getRouteNames()).toEqual(['History']));
  expect(screen.getByText('Inès Garcia now manages the team.')).toBeOnTheScreen();
});
