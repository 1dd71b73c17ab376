import { callApi } from '../../support/api';
import { expect } from '../../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../../support/network';
import {
  createTeam,
  openMemberConfirmation,
  openTeam,
  submitInvitation,
} from '../../support/planSteps';
import { createEmailAddress, createUser, endPeriod, setPlan } from '../../support/users';
import type { Scenario } from '../scenario';

const CONFIRMATIONS = [
  ['remove-member', 'removeMember'],
  ['transfer-management', 'transferManagement'],
] as const;

export const scenarios: Scenario[] = [
  {
    name: 'members',
    isMain: true,
    async showState({ app, user }) {
      await createTeam(user, 2);
      await callApi(user, 'POST', '/invitations', { email: createEmailAddress('Hugo') });
      await openTeam(app, user);
      await expect(app.getText('team.invitations')).toBeVisible();
    },
  },
  {
    name: 'without-team-plan',
    async showState({ app, user }) {
      await openTeam(app, user);
      await expect(app.getText('team.upsell.title')).toBeVisible();
    },
  },
  {
    name: 'empty',
    async showState({ app, user }) {
      await createTeam(user, 0);
      await openTeam(app, user);
      await expect(app.getText('team.firstInvitation.title')).toBeVisible();
    },
  },
  {
    name: 'invite-error',
    async showState({ app, user }) {
      await createTeam(user, 1);
      await openTeam(app, user);
      await submitInvitation(app, 'hugo@example');
      await expect(app.getText('errors.validation.emailInvalid')).toBeVisible();
    },
  },
  {
    name: 'seat-limit',
    async showState({ app, user }) {
      await createTeam(user, 4);
      await openTeam(app, user);
      await submitInvitation(app, 'hugo@example.com');
      await expect(app.getButton('plans.seats.add')).toBeVisible();
    },
  },
  {
    name: 'member-actions',
    async showState({ app, user }) {
      const [member] = await createTeam(user, 2);
      await openTeam(app, user);
      await app.getButton('team.manageMember', { name: member.displayName }).click();
      await expect(app.getText('team.removeMember.action')).toBeVisible();
    },
  },
  ...CONFIRMATIONS.map<Scenario>(([name, action]) => ({
    name,
    async showState({ app, user }) {
      const [member] = await createTeam(user, 2);
      await openTeam(app, user);
      await openMemberConfirmation(app, member, action);
    },
  })),
  {
    name: 'lapsed',
    async showState({ app, user }) {
      await createTeam(user, 2);
      await endPeriod(user, 'expire');
      await openTeam(app, user);
      await expect(app.getText('team.notices.lapsed.title')).toBeVisible();
    },
  },
  {
    name: 'over-seat-limit',
    async showState({ app, user }) {
      await createTeam(user, 5);
      await setPlan(user, { productId: 'team_5' });
      await openTeam(app, user);
      await expect(app.getText('team.notices.unseated.message')).toBeVisible();
    },
  },
  {
    name: 'received-invitation',
    async showState({ app, user }) {
      const invitee = await createUser('Hugo Bernard');
      await createTeam(user, 0);
      await callApi(user, 'POST', '/invitations', { email: invitee.email });
      await app.open(invitee);
      await expect(app.getButton('team.received.accept')).toBeVisible();
    },
  },
  {
    name: 'offline',
    async showState({ page, app, user }) {
      await createTeam(user, 2);
      await openTeam(app, user);
      await expect(app.getText('team.members')).toBeVisible();
      await goOffline(page);
      await expect(app.getText('common.offline.title')).toBeVisible();
    },
  },
  {
    name: 'loading',
    async showState({ page, app, user, t }) {
      await stallRequests(page, 'GET /team');
      await openTeam(app, user);
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    },
  },
  {
    name: 'error',
    async showState({ page, app, user }) {
      await failRequests(page, 'GET /team');
      await openTeam(app, user);
      await expect(app.getButton('common.actions.retry')).toBeVisible();
    },
  },
];
