import type { Page, Route } from '@playwright/test';

import { API_URL, APP_URL } from './environment';
import type { ErrorResponse } from '../../src/types/api';

/** Airplane mode. As on a phone, the app itself still loads, so `page.reload()` is a restart. */
export async function goOffline(page: Page): Promise<void> {
  // route.fetch() runs in Node, outside the browser's offline emulation.
  await page.route(`${APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() })
  );
  // Chromium treats a fulfilled document as a public site, which needs this permission to reach
  // the API on the loopback address after goOnline.
  await page.context().grantPermissions(['local-network-access'], { origin: APP_URL });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** `endpoint` is a method and a path glob, such as `GET /reports*` or `POST /reports/**`. */
async function routeEndpoint(page: Page, endpoint: string, handleRoute: (route: Route) => unknown) {
  const [method, pathGlob] = endpoint.split(' ');
  await page.route(API_URL + pathGlob, (route, request) =>
    request.method() === method ? handleRoute(route) : route.fallback()
  );
}

/** Leaves requests to `endpoint` unanswered, which holds a loading or busy state. */
export function stallRequests(page: Page, endpoint: string): Promise<void> {
  return routeEndpoint(page, endpoint, () => undefined);
}

export function failRequests(
  page: Page,
  endpoint: string,
  status = 500,
  error: Partial<ErrorResponse> = {}
): Promise<void> {
  const json = { code: 'internal_error', message: 'Injected failure', details: {}, ...error };
  return routeEndpoint(page, endpoint, (route) => route.fulfill({ status, json }));
}
