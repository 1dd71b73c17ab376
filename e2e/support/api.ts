import { API_URL } from './environment';

interface Credentials {
  token?: string;
  workspaceId?: string;
}

/** Sends `body` as JSON, or as multipart when it is a FormData. Rejects on a status other than 2xx. */
export async function callApi<Result = void>(
  { token, workspaceId }: Credentials,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: object
): Promise<Result> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(workspaceId && { 'X-Workspace-Id': workspaceId }),
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });

  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}
