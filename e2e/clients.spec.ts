import { chooseClientAction, openClient, openClients } from './support/clientSteps';
import { expect, test } from './support/fixtures';
import { createClient, createSignedReport } from './support/reports';
import { createMember, setPlan } from './support/users';

test('adds a client with a normalized address', async ({ page, app, user }) => {
  await openClients(app, user);

  await app.getButton('clients.newClient').click();
  await app.getField('clients.fields.name').fill('Hugo Bernard');
  await app.getField('clients.fields.email').fill(' Hugo@Example.com ');
  await app.getButton('common.actions.save').click();

  await expect(page.getByRole('button', { name: 'Hugo Bernard' })).toContainText(
    'hugo@example.com'
  );
});

test('edits a client', async ({ page, app, user }) => {
  await createClient(user, 'Hugo Bernard');
  await openClient(page, app, user, 'Hugo Bernard');

  await chooseClientAction(app, 'clients.editClient');
  await app.getField('clients.fields.phone').fill('06 39 98 12 34');
  await app.getButton('common.actions.save').click();

  await expect(app.getRow('clients.detail.call')).toContainText('06 39 98 12 34');
});

test('deleting a client keeps the reports', async ({ page, app, user }) => {
  await createSignedReport(user);
  await openClient(page, app, user, 'Camille Laurent');

  await chooseClientAction(app, 'clients.deletion.action');
  await app.getButton('common.actions.delete').click();

  await expect(app.getHeading('clients.empty.title')).toBeVisible();
  await app.openMenuItem('History');
  await expect(page.getByRole('button', { name: 'GH-482-KL' })).toContainText('Camille Laurent');
});

test('a member sees only their own reports for a shared client', async ({ page, app, user }) => {
  await setPlan(user, { productId: 'team_5' });
  const member = await createMember(user, 'Inès Garcia');
  const client = await createClient(user, 'Hugo Bernard');
  await createSignedReport(user, { client, subject: 'Van of the manager' });
  await createSignedReport(member, { client, subject: 'Van of the member' });

  await openClient(page, app, member, 'Hugo Bernard');

  await expect(page.getByRole('button', { name: 'Van of' })).toHaveText([/Van of the member/]);
});

test('New report preselects the client', async ({ page, app, user }) => {
  await createClient(user, 'Hugo Bernard');
  await createClient(user, 'Nadia Benali');
  await openClient(page, app, user, 'Hugo Bernard');

  await app.getButton('common.actions.newReport').click();

  await expect(page.getByRole('radio', { name: 'Hugo Bernard' })).toBeChecked();
});
