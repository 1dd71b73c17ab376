import { buildAccount, buildPlanStatus } from './apiBuilders';
import type { Fetch } from '../src/services/apiClient';
import type { ErrorCode } from '../src/types/api';

export const API_URL = 'https://api.example.com';

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  /** Parsed JSON, or the fields of a multipart body. */
  body: any;
}

/** A `Response`, a JSON body for status 200, or `null` for status 204. */
type RouteResult = object | null;
type RouteHandler = (request: RecordedRequest) => RouteResult | Promise<RouteResult>;

/** Keys have the form `GET /reports/{id}`; a segment in braces matches any value. */
export type ApiRoutes = Record<string, RouteResult | RouteHandler>;

export function createJsonResponse(status: number, body: object): Response {
  return new Response(JSON.stringify(body), { status });
}

export function createErrorResponse(status: number, code: ErrorCode, details = {}): Response {
  return createJsonResponse(status, { code, message: code, details });
}

/** A route that stays in flight, for loading and busy states. */
export function neverRespond(): Promise<never> {
  return new Promise(() => {});
}

/** A route whose connection drops. */
export function failRequest(): Promise<never> {
  return Promise.reject(new TypeError('fetch failed'));
}

function matchesRoute(route: string, { method, path }: RecordedRequest): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const { method, headers } = request;
  const text = await request.text();
  const multipartFields = [...text.matchAll(/; name="(\w+)".*?\r\n\r\n(.*?)\r\n--/gs)];
  const body = headers.get('Content-Type')?.startsWith('multipart/')
    ? Object.fromEntries(multipartFields.map(([, name, value]) => [name, value]))
    : JSON.parse(text || 'null');
  return { method, path: pathname, query: Object.fromEntries(searchParams), headers, body };
}

/** Answers the real API client's requests from a route table. An unknown route is a 404. */
export class FakeApi {
  private static readonly failureCallbacks: (() => void)[] = [];

  /** Fails each request in flight, whose timeout would otherwise outlive its test. */
  static dropConnections(): void {
    FakeApi.failureCallbacks.splice(0).forEach((dropConnection) => dropConnection());
  }

  isOffline = false;
  /** The requests that reached the API, in order. */
  readonly requests: RecordedRequest[] = [];
  private routes: ApiRoutes = {
    'GET /health': null,
    'GET /account': buildAccount(),
    'GET /plan': buildPlanStatus(),
    'GET /clients': [],
    'GET /reports': { items: [], nextCursor: null },
    'GET /report-authors': [],
    'POST /photos': { remoteKey: 'photo-key' },
    'POST /auth/signout': null,
  };

  setRoutes(routes: ApiRoutes): void {
    this.routes = { ...this.routes, ...routes };
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => matchesRoute(route, request));
  }

  readonly fetch: Fetch = async (request, { signal }) => {
    if (this.isOffline || signal.aborted) return failRequest();
    return new Promise((resolve, reject) => {
      const dropConnection = () => reject(new TypeError('fetch failed'));
      signal.addEventListener('abort', dropConnection);
      FakeApi.failureCallbacks.push(dropConnection);
      this.handleRequest(request).then(resolve, reject);
    });
  };

  private async handleRequest(request: Request): Promise<Response> {
    const recordedRequest = await recordRequest(request);
    this.requests.push(recordedRequest);
    const route = Object.keys(this.routes).find((key) => matchesRoute(key, recordedRequest));
    if (route === undefined) return createErrorResponse(404, 'not_found');

    const handler = this.routes[route];
    const result = typeof handler === 'function' ? await handler(recordedRequest) : handler;
    if (result instanceof Response) return result.clone();
    return result === null ? new Response(null, { status: 204 }) : createJsonResponse(200, result);
  }
}
