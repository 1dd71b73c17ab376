import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InvitationCard } from './InvitationCard';
import {
  buildAccount,
  buildWorkspace,
  createErrorResponse,
  renderWithProviders,
} from '../../../test-support';
import { useAccount } from '../../contexts/AccountContext';
import { Text } from '../common/Text';

function InvitationList() {
  const { account, workspace } = useAccount();
  return (
    <>
      <Text>Active workspace: {workspace.name}</Text>
      {account.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </>
  );
}

function renderInvitation(workspaceName = 'Alpes Mobilité') {
  const invitation = {
    id: 'invitation-1',
    workspaceName,
    inviterName: 'Claire Dubois',
    expiresAt: '2027-01-23T12:00:00Z',
  };
  return renderWithProviders(<InvitationList />, {
    account: buildAccount({ invitations: [invitation] }),
  });
}

it('switches to the team after Accept', async () => {
  const { api } = await renderInvitation();
  const team = buildWorkspace({ id: 'team-1', name: 'Alpes Mobilité', role: 'member' });
  api.setRoutes({
    'POST /invitations/invitation-1/accept': { workspaceId: team.id },
    'GET /account': buildAccount({ workspaces: [buildWorkspace(), team] }),
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

  expect(await screen.findByText('Active workspace: Alpes Mobilité')).toBeOnTheScreen();
});

it('disappears after Decline', async () => {
  const { api } = await renderInvitation();
  api.setRoutes({ 'POST /invitations/invitation-1/decline': null, 'GET /account': buildAccount() });

  await fireEvent.press(screen.getByRole('button', { name: 'Decline' }));

  await screen.findByText('Invitation declined.');
  await waitFor(() => expect(screen.queryByText('Join Alpes Mobilité')).toBeNull());
});

it('tells the invitee whom to ask when the team has no seat', async () => {
  const { api } = await renderInvitation();
  api.setRoutes({
    'POST /invitations/{id}/accept': createErrorResponse(409, 'team_plan_required'),
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

  expect(await screen.findByText(/Ask Claire Dubois to add one/)).toBeOnTheScreen();
});

it('has a title for a team without a name', async () => {
  await renderInvitation('');

  expect(screen.getByRole('heading', { name: 'Join a team' })).toBeOnTheScreen();
});
