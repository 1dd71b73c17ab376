import { fireEvent, screen } from '@testing-library/react-native';

import { RootNavigator } from './RootNavigator';
import {
  buildAccount,
  buildReportSummary,
  buildWorkspace,
  renderWithProviders,
} from '../../test-support';
import type { RenderOptions } from '../../test-support/renderWithProviders';

const MEMBER_ACCOUNT = buildAccount({
  workspaces: [
    buildWorkspace({ id: 'own', name: '' }),
    buildWorkspace({ role: 'member', plan: 'team' }),
  ],
});

async function openDrawer(options?: RenderOptions) {
  await renderWithProviders(<RootNavigator onReady={jest.fn()} />, options);
  await fireEvent.press(await screen.findByRole('button', { name: 'Open menu' }));
}

it('opens the chosen screen', async () => {
  await openDrawer();

  await fireEvent.press(screen.getByRole('button', { name: 'Clients' }));

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

it('lists Team for a manager', async () => {
  await openDrawer();

  expect(screen.getByRole('button', { name: 'Team' })).toBeOnTheScreen();
});

it('hides Team from a member', async () => {
  await openDrawer({ account: MEMBER_ACCOUNT });

  expect(screen.getByText('Rhône Location · Member')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Team' })).toBeNull();
});

it('shows the History of the selected workspace', async () => {
  await openDrawer({
    account: MEMBER_ACCOUNT,
    routes: {
      'GET /reports': ({ headers }) => ({
        items: [buildReportSummary({ subject: `Report of ${headers.get('X-Workspace-Id')}` })],
        nextCursor: null,
      }),
    },
  });

  await fireEvent.press(screen.getByText('My workspace'));

  expect(await screen.findByText('Report of own')).toBeOnTheScreen();
});
