import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import { REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from '../constants/limits';
import type { ErrorCode } from '../types/api';
import type { paths } from '../types/api.generated';
import { ApiError, NetworkError } from '../utils/apiError';

const UPLOAD_PATHS = ['/photos', '/workspace/logo'];
const HTTP_OK = 200;

const errorResponseSchema = z.object({
  // A newer server may send a code that this version of the app does not list.
  code: z.custom<ErrorCode>((code) => typeof code === 'string'),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});

/** Each call resolves with a successful response, or rejects with an `ApiError` or a `NetworkError`. */
export type ApiClient = Client<paths>;

export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  /** Fixed for the client's lifetime, so that one user's request never carries another's token. */
  token?: string;
  onApiError?: (error: ApiError) => void;
  onReachabilityChange?: (isReachable: boolean) => void;
}

/** Throws when the response did not come from the API, which sends JSON and never an empty 200. */
function parseApiResponse({ ok, status }: Response, bodyText: string): Response | ApiError {
  if (ok && status !== HTTP_OK && bodyText === '') return new Response(null, { status });
  const body: unknown = JSON.parse(bodyText);
  return ok
    ? new Response(bodyText, { status })
    : new ApiError(status, errorResponseSchema.parse(body));
}

/** Reads the body here, so that the timeout also covers a connection that stalls after the headers. */
async function fetchWithTimeout(fetch: Fetch, request: Request): Promise<Response | ApiError> {
  const isUpload = UPLOAD_PATHS.some((path) => request.url.endsWith(path));
  const timeoutMs = isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    const signal = AbortSignal.any([request.signal, timeoutController.signal]);
    const response = await fetch(request, { signal });
    return parseApiResponse(response, await response.text());
  } catch (cause) {
    // expo/fetch reports an abort as a generic failure, so the signal identifies a timeout.
    const outcome = timeoutController.signal.aborted ? `timed out after ${timeoutMs} ms` : 'failed';
    throw new NetworkError(`${request.method} ${request.url} ${outcome}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, fetch, token, onApiError, onReachabilityChange } = options;

  async function sendRequest(request: Request): Promise<Response> {
    const result = await fetchWithTimeout(fetch, request).catch((error: unknown) => {
      if (!request.signal.aborted) onReachabilityChange?.(false);
      throw error;
    });
    onReachabilityChange?.(true);
    if (result instanceof ApiError) {
      onApiError?.(result);
      throw result;
    }
    return result;
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: sendRequest,
  });
}

/** Returns the body of a call's response. */
export async function readData<Data>(
  call: Promise<{ data?: Data; response: Response }>
): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined)
    throw new NetworkError(`Response with status ${response.status} is empty`);
  return data;
}

export function getWorkspaceHeader(workspaceId: string) {
  return { 'X-Workspace-Id': workspaceId };
}
