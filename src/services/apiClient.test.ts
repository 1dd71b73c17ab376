import { fetchAccount } from './accountService';
import { createApiClient } from './apiClient';
import { uploadPhoto } from './mediaService';
import {
  API_URL,
  createErrorResponse,
  FakeApi,
  neverRespond,
  type ApiRoutes,
} from '../../test-support/fakeApi';
import { buildPhoto } from '../../test-support/localReportBuilders';
import { REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from '../constants/limits';
import { NetworkError } from '../utils/apiError';

function createClientWithRoutes(routes: ApiRoutes) {
  const api = new FakeApi();
  api.setRoutes(routes);
  return createApiClient({ apiUrl: API_URL, fetch: api.fetch });
}

async function getErrorMessageAfter(durationMs: number, call: Promise<unknown>) {
  const [message] = await Promise.all([
    call.catch((error) => error.message),
    jest.advanceTimersByTimeAsync(durationMs),
  ]);
  return message;
}

beforeEach(() => jest.useFakeTimers());

it('rejects with the status, code and details of an error response', async () => {
  const details = { retryAfterSeconds: 60 };
  const apiClient = createClientWithRoutes({
    'GET /account': createErrorResponse(429, 'rate_limited', details),
  });

  await expect(fetchAccount(apiClient)).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    details,
  });
});

it.each([
  [200, '<html>Sign in to Wi-Fi</html>'],
  [200, ''],
  [401, '{"error":"proxy authentication required"}'],
])('treats status %i with body %p as a network error', async (status, body) => {
  const apiClient = createClientWithRoutes({ 'DELETE /account': new Response(body, { status }) });

  await expect(apiClient.DELETE('/account')).rejects.toBeInstanceOf(NetworkError);
});

it('times out a call after REQUEST_TIMEOUT_MS', async () => {
  const apiClient = createClientWithRoutes({ 'GET /account': neverRespond });

  const message = await getErrorMessageAfter(REQUEST_TIMEOUT_MS, fetchAccount(apiClient));

  expect(message).toContain(`timed out after ${REQUEST_TIMEOUT_MS} ms`);
});

it('times out a photo upload after UPLOAD_TIMEOUT_MS', async () => {
  const apiClient = createClientWithRoutes({ 'POST /photos': neverRespond });
  const upload = uploadPhoto(apiClient, { getUploadPart: () => new Blob() }, buildPhoto());

  const message = await getErrorMessageAfter(UPLOAD_TIMEOUT_MS, upload);

  expect(message).toContain(`timed out after ${UPLOAD_TIMEOUT_MS} ms`);
});
