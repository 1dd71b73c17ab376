import type { ApiClient } from './apiClient';

const HTTP_NO_CONTENT = 204;

/** Requires status 204, because a captive portal answers each URL with 200. */
export function checkHealth(apiClient: ApiClient, signal?: AbortSignal): Promise<boolean> {
  return apiClient.GET('/health', { signal }).then(
    ({ response }) => response.status === HTTP_NO_CONTENT,
    () => false
  );
}
