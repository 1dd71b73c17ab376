import { act, waitFor } from '@testing-library/react-native';

import { useAccount } from './AccountContext';
import {
  buildAccount,
  buildDraft,
  buildWorkspace,
  createErrorResponse,
  renderHookWithProviders,
} from '../../test-support';
import { useLocalReports } from '../hooks/useLocalReports';

const ownWorkspace = buildWorkspace();
const teamWorkspace = buildWorkspace({ id: 'team-workspace', role: 'member', plan: 'team' });
const teamDraft = buildDraft({ workspaceId: teamWorkspace.id });

function renderAsMember() {
  return renderHookWithProviders(
    () => ({
      ...useAccount(),
      reportIds: useLocalReports((reports) => reports.map(({ id }) => id)),
    }),
    {
      account: buildAccount({ workspaces: [ownWorkspace, teamWorkspace] }),
      localReports: [teamDraft],
    }
  );
}

it("opens a member's team workspace by default", async () => {
  const { getResult } = await renderAsMember();

  expect(getResult()).toMatchObject({ workspace: teamWorkspace, isManager: false });
});

it('remembers the selected workspace across a restart', async () => {
  const firstLaunch = await renderAsMember();
  await act(() => firstLaunch.getResult().switchWorkspace(ownWorkspace.id));
  await firstLaunch.unmount();

  const { getResult } = await renderAsMember();

  expect(getResult().workspace).toEqual(ownWorkspace);
});

it("hides another workspace's local reports", async () => {
  const { getResult } = await renderAsMember();

  await act(() => getResult().switchWorkspace(ownWorkspace.id));

  expect(getResult().reportIds).toEqual([]);
});

it('falls back to the own workspace on workspace_not_found, with the local reports', async () => {
  const { api, getResult, emitReportsChanged } = await renderAsMember();
  api.setRoutes({
    'GET /account': buildAccount({ workspaces: [ownWorkspace] }),
    'GET /plan': createErrorResponse(404, 'workspace_not_found'),
  });

  await emitReportsChanged();

  await waitFor(() =>
    expect(getResult()).toMatchObject({ workspace: ownWorkspace, reportIds: [teamDraft.id] })
  );
});
