import { buildSignedReport } from '../../../test-support/localReportBuilders';
import { expect } from '../../support/fixtures';
import { storeLocalReports } from '../../support/localReports';
import { failRequests, goOffline, stallRequests } from '../../support/network';
import {
  addExtraAddress,
  confirmAccountDeletion,
  openSettings,
  openSettingsPage,
} from '../../support/settingsSteps';
import { createMember, setPlan, updateWorkspace, uploadLogo } from '../../support/users';
import type { Scenario } from '../scenario';

const COMPANY = { name: 'Rhône Location', address: '12 quai Perrache\n69002 Lyon' };
const EXTRA_ADDRESSES = ['office', 'claims', 'fleet', 'archive', 'accounts.payable.lyon'].map(
  (localPart) => `${localPart}@example.com`
);

export const scenarios: Scenario[] = [
  {
    name: 'overview',
    isMain: true,
    async showState({ app, user }) {
      await updateWorkspace(user, { ...COMPANY, extraAddresses: EXTRA_ADDRESSES.slice(0, 2) });
      await openSettings(app, user);
      await expect(app.getText('settings.extraAddresses.summary', { count: 2 })).toBeVisible();
    },
  },
  {
    name: 'overview-member',
    async showState({ app, user }) {
      await setPlan(user, { productId: 'team_5' });
      await openSettings(app, await createMember(user, 'Inès Garcia'));
      await app.scrollToEnd();
    },
  },
  {
    name: 'profile',
    async showState({ app, user }) {
      await openSettingsPage(app, user, 'profile');
      await expect(app.getField('settings.profile.name')).toBeVisible();
    },
  },
  {
    name: 'profile-saving',
    async showState({ page, app, user }) {
      await stallRequests(page, 'PATCH /account');
      await openSettingsPage(app, user, 'profile');
      await app.getButton('common.actions.save').click();
      await expect(app.getButton('common.actions.save')).toBeDisabled();
    },
  },
  {
    name: 'profile-offline',
    async showState({ page, app, user }) {
      await openSettingsPage(app, user, 'profile');
      await goOffline(page);
      await app.getButton('common.actions.save').click();
      await expect(app.getText('errors.network')).toBeVisible();
    },
  },
  {
    name: 'password-too-short',
    async showState({ app, user }) {
      await openSettingsPage(app, user, 'password');
      await app.getField('settings.password.field').fill('short');
      await app.getButton('common.actions.save').click();
      await expect(app.getText('settings.password.tooShort')).toBeVisible();
    },
  },
  {
    name: 'language',
    async showState({ app, user }) {
      await openSettingsPage(app, user, 'language');
      await expect(app.getText('settings.language.hint')).toBeVisible();
    },
  },
  {
    name: 'company',
    isMain: true,
    async showState({ page, app, user, t }) {
      await updateWorkspace(user, COMPANY);
      await uploadLogo(user);
      await openSettingsPage(app, user, 'company');
      await expect(page.getByAltText(t('settings.company.logo'))).toBeVisible();
    },
  },
  {
    name: 'company-empty',
    async showState({ app, user }) {
      await openSettingsPage(app, user, 'company');
      await expect(app.getButton('settings.company.addLogo')).toBeVisible();
    },
  },
  {
    name: 'company-loading',
    async showState({ page, app, user }) {
      await stallRequests(page, 'GET /workspace');
      await openSettingsPage(app, user, 'company');
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'company-error',
    async showState({ page, app, user }) {
      await failRequests(page, 'GET /workspace');
      await openSettingsPage(app, user, 'company');
      await expect(app.getButton('common.actions.retry')).toBeVisible();
    },
  },
  {
    name: 'extra-addresses-empty',
    async showState({ app, user }) {
      await openSettingsPage(app, user, 'extraAddresses');
      await expect(app.getText('settings.extraAddresses.emptyTitle')).toBeVisible();
    },
  },
  {
    name: 'extra-addresses-at-limit',
    async showState({ app, user }) {
      await updateWorkspace(user, { extraAddresses: EXTRA_ADDRESSES });
      await openSettingsPage(app, user, 'extraAddresses');
      await expect(app.getButton('settings.extraAddresses.add')).toBeDisabled();
    },
  },
  {
    name: 'extra-addresses-invalid',
    async showState({ app, user }) {
      await updateWorkspace(user, { extraAddresses: EXTRA_ADDRESSES.slice(0, 2) });
      await openSettingsPage(app, user, 'extraAddresses');
      await addExtraAddress(app, 'fleet@example');
      await expect(app.getText('errors.validation.emailInvalid')).toBeVisible();
    },
  },
  {
    name: 'sign-out-with-unsent-report',
    async showState({ page, app, user }) {
      await storeLocalReports(page, user, [buildSignedReport()]);
      await stallRequests(page, 'PUT /reports/*');
      await openSettings(app, user);
      await app.getRow('settings.signOut.action').click();
      await expect(app.getText('settings.unsentReports', { count: 1 })).toBeVisible();
    },
  },
  {
    name: 'delete-account',
    isMain: true,
    async showState({ app, user }) {
      await openSettingsPage(app, user, 'deleteAccount');
      await expect(app.getButton('settings.deleteAccount.confirm')).toBeDisabled();
    },
  },
  {
    name: 'delete-account-with-members',
    async showState({ app, user }) {
      await setPlan(user, { productId: 'team_5' });
      await createMember(user, 'Inès Garcia');
      await openSettingsPage(app, user, 'deleteAccount');
      await confirmAccountDeletion(app);
      await expect(app.getButton('settings.deleteAccount.openTeam')).toBeVisible();
    },
  },
];
