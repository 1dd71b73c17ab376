import type { Fetch } from '../../src/services/apiClient';

interface NativeRequestRecord {
  url: string;
  method: string;
  headers: Headers;
  body: Buffer;
}

interface NativeRequestInit {
  method: string;
  headers: [string, string][];
}

/**
 * Replaces Node's fetch globals with those of a phone, and the native module under expo/fetch with
 * one that records each request. Node's own `fetch` accepts bodies that a phone rejects.
 */
export function installNativeFetch(response: { status: number; body: string }) {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  const { AbortController, AbortSignal } = jest.requireActual(
    'abort-controller/dist/abort-controller'
  );
  const { installAbortSignalPatch } = jest.requireActual('expo/src/winter/AbortSignal');
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const { default: FormData } = jest.requireActual('react-native/Libraries/Network/FormData');
  Object.assign(globalThis, {
    Headers,
    Request,
    Response,
    AbortController,
    AbortSignal: installAbortSignalPatch(AbortSignal),
    FormData: installFormDataPatch(FormData),
  });

  const requests: NativeRequestRecord[] = [];
  const { ExpoFetchModule } = jest.requireActual('expo/src/winter/fetch/ExpoFetchModule');
  ExpoFetchModule.NativeRequest = class {
    async start(url: string, { method, headers }: NativeRequestInit, body: Uint8Array | null) {
      requests.push({ url, method, headers: new Headers(headers), body: Buffer.from(body ?? []) });
    }
  };
  Object.assign(ExpoFetchModule.NativeResponse.prototype, {
    status: response.status,
    text: async () => response.body,
  });

  const fetch: Fetch = jest.requireActual('expo/src/winter/fetch').fetch;
  return { fetch, requests };
}
