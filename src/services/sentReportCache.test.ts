import { queryKeys } from './queryKeys';
import { getClientsQueryOptions, getReportPagesQueryOptions } from './workspaceQueries';
import { WORKSPACE_ID } from '../../test-support/apiBuilders';
import { advanceTime, createPhone } from '../../test-support/fakePhone';
import { buildDraft } from '../../test-support/localReportBuilders';

const draft = buildDraft();

it.each([
  ['History', queryKeys.reportList(WORKSPACE_ID, {}), { pages: [{ items: [{ id: draft.id }] }] }],
  ['the report detail', queryKeys.report(WORKSPACE_ID, draft.id), { id: draft.id }],
  ['the credit balance', queryKeys.plan(WORKSPACE_ID), { chargedReportIds: [draft.id] }],
  ['the client book', queryKeys.clients(WORKSPACE_ID), [draft.client]],
])(
  'has the report in %s after a kill that directly follows its send',
  async (_name, queryKey, expectedData) => {
    const phone = createPhone();
    await phone.launchSignedIn([draft]);
    const { apiClient, queryClient } = phone.session;
    await queryClient.infiniteQuery(getReportPagesQueryOptions(apiClient, WORKSPACE_ID, {}));
    await queryClient.query(getClientsQueryOptions(apiClient, WORKSPACE_ID));

    await phone.confirmReport(draft.id);
    await advanceTime();
    phone.api.isOffline = true;
    await phone.restartApp();

    expect(phone.getReport(draft.id)).toBeUndefined();
    expect(phone.session.queryClient.getQueryData(queryKey)).toMatchObject(expectedData);
  }
);
