import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const MUTATION_GC_TIME_MS = 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode `always`: NetInfo can report a false "offline", so a request is never paused.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        // A failed request marks the app offline, and the reconnection refetches.
        retry: false,
        refetchOnReconnect: true,
        refetchOnWindowFocus: 'always',
      },
      // A mutation's variables can hold a password, so they are dropped promptly.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
