import { queryKeys } from './queryKeys';
import { buildAccount, buildClient, USER_ID, WORKSPACE_ID } from '../../test-support/apiBuilders';
import { createDeferred } from '../../test-support/deferred';
import { createErrorResponse, failRequest } from '../../test-support/fakeApi';
import { advanceTime, createPhone, launchOffline } from '../../test-support/fakePhone';
import { buildDraft, buildSignedReport } from '../../test-support/localReportBuilders';
import { storeLocalReports, TOKEN } from '../../test-support/phoneState';
import { getFileNames } from '../utils/reportPhotos';

const TEN_MINUTES_MS = 600_000;
const unauthorized = createErrorResponse(401, 'unauthorized');

describe('launch', () => {
  it('restores the session without a connection', async () => {
    const phone = await launchOffline([]);

    expect(phone.session.account).toEqual(buildAccount());
  });

  it('clears a token that the keychain kept across a reinstall', async () => {
    const phone = await launchOffline([]);
    phone.storage.items.clear();

    await phone.restartApp();

    expect(phone.sessionManager.getState().status).toBe('signedOut');
    expect(await phone.services.tokenStore.getToken()).toBeNull();
  });
});

describe('a 401 response', () => {
  it('signs the user out', async () => {
    const phone = createPhone();
    phone.api.setRoutes({ 'POST /photos': unauthorized });

    await phone.launchSignedIn([buildSignedReport()]);

    expect(phone.sessionManager.getState().status).toBe('signedOut');
    expect(await phone.services.tokenStore.getToken()).toBeNull();
  });

  it("keeps the drafts and resumes the queue at that user's next sign-in", async () => {
    const phone = createPhone();
    const [draft, report] = [buildDraft(), buildSignedReport()];
    phone.api.setRoutes({ 'POST /photos': unauthorized });
    await phone.launchSignedIn([draft, report]);
    await phone.restartApp();

    phone.api.setRoutes(phone.server.routes);
    await phone.sessionManager.signIn('token-2');
    await advanceTime();

    expect([...phone.server.chargedReportIds]).toEqual([report.id]);
    expect(phone.getReport(draft.id)?.zones).toEqual(draft.zones);
  });

  it('does not end a later session', async () => {
    const phone = createPhone();
    const response = createDeferred<Response>();
    phone.api.setRoutes({ 'POST /auth/signout': () => response.promise });
    await phone.launchSignedIn();
    await phone.sessionManager.signOut();
    await phone.sessionManager.signIn('token-2');

    response.resolve(unauthorized);
    await advanceTime();

    expect(phone.sessionManager.getState().status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const phone = createPhone();
    await phone.launchSignedIn();

    await phone.sessionManager.signOut();
    await advanceTime();

    const [request] = phone.api.getRequests('POST /auth/signout');
    expect(request.headers.get('Authorization')).toBe(`Bearer ${TOKEN}`);
  });

  it('clears the cached lists and files, a throttled write included', async () => {
    const phone = await launchOffline([]);
    phone.session.queryClient.setQueryData(queryKeys.clients(WORKSPACE_ID), [buildClient()]);

    await phone.sessionManager.signOut();
    await advanceTime(TEN_MINUTES_MS);

    expect([...phone.storage.items.keys()]).toEqual([]);
    expect(phone.services.clearFileCache).toHaveBeenCalled();
  });

  it("neither shows nor sends one user's reports in the next user's session", async () => {
    const phone = await launchOffline([buildDraft(), buildSignedReport()]);
    await phone.sessionManager.signOut();
    phone.api.isOffline = false;
    phone.api.setRoutes({ 'GET /account': buildAccount({ id: 'user-2' }) });

    await phone.sessionManager.signIn('token-2');
    await advanceTime(TEN_MINUTES_MS);

    expect(phone.session.localReportStore.getReports()).toEqual([]);
    expect(phone.api.requests.map(({ path }) => path)).toEqual(['/account']);
  });
});

describe('account deletion', () => {
  it("erases that user's reports and files, and no other user's", async () => {
    const phone = createPhone();
    const otherUserDraft = buildDraft();
    await storeLocalReports(phone, [otherUserDraft], 'user-2');
    phone.api.setRoutes({ 'DELETE /account': null });
    await phone.launchSignedIn([buildDraft()]);

    await phone.sessionManager.deleteAccount(phone.session);
    await advanceTime(TEN_MINUTES_MS);

    expect([...phone.storage.items.keys()]).toEqual([expect.not.stringContaining(USER_ID)]);
    expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(otherUserDraft));
  });

  it('erases the reports when only the response is lost', async () => {
    const phone = createPhone();
    await phone.launchSignedIn([buildDraft()]);
    phone.api.setRoutes({
      'DELETE /account': () => {
        phone.api.setRoutes({ 'GET /account': unauthorized });
        return failRequest();
      },
    });

    await phone.sessionManager.deleteAccount(phone.session);

    expect(phone.photoFileStore.listFileNames()).toEqual([]);
  });

  it.each([
    ['valid', buildAccount()],
    ['already revoked', unauthorized],
  ])('erases nothing when the request is lost and the session is %s', async (_name, response) => {
    const phone = createPhone();
    const draft = buildDraft();
    await phone.launchSignedIn([draft]);
    phone.api.setRoutes({ 'DELETE /account': failRequest, 'GET /account': response });

    await expect(phone.sessionManager.deleteAccount(phone.session)).rejects.toThrow();

    expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(draft));
  });

  it('erases nothing when the server refuses', async () => {
    const phone = createPhone();
    const draft = buildDraft();
    phone.api.setRoutes({ 'DELETE /account': createErrorResponse(409, 'team_has_members') });
    await phone.launchSignedIn([draft]);

    await expect(phone.sessionManager.deleteAccount(phone.session)).rejects.toThrow();

    expect(phone.getReport(draft.id)).toBeDefined();
  });
});
