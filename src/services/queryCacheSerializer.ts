import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { MAX_QUERY_CACHE_BYTES } from '../constants/limits';

const MAX_STORED_PAGE_COUNT = 3;

type StoredQuery = DehydratedState['queries'][number];

function getJsonByteCount(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A query whose refetch failed keeps its data, and is restored as a success. */
function replaceData(query: StoredQuery, data: unknown): StoredQuery {
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function limitPageCount(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Truncates a list that is required offline until it fits; any other query fits whole or not at all. */
function fitQuery(query: StoredQuery, maxByteCount: number): StoredQuery | undefined {
  if (getJsonByteCount(query) < maxByteCount) return query;
  const { data } = query.state;
  if (!query.meta?.isRequiredOffline || !Array.isArray(data) || data.length <= 1) return undefined;
  return fitQuery(replaceData(query, data.slice(0, data.length / 2)), maxByteCount);
}

/** Required queries come first, smallest first; the others follow, newest first. */
function sortByPriority(queries: StoredQuery[]): StoredQuery[] {
  const requiredQueries = queries
    .filter((query) => query.meta?.isRequiredOffline)
    .map((query) => ({ query, byteCount: getJsonByteCount(query) }))
    .sort((first, second) => first.byteCount - second.byteCount)
    .map(({ query }) => query);
  const otherQueries = queries
    .filter((query) => !query.meta?.isRequiredOffline)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return [...requiredQueries, ...otherQueries];
}

/** Returns JSON of at most MAX_QUERY_CACHE_BYTES, which leaves Android's 6 MB to the reports. */
export function serializeQueryCache(persistedClient: PersistedClient): string {
  const queries: StoredQuery[] = [];
  const limitedClient = { ...persistedClient, clientState: { mutations: [], queries } };
  const candidates = persistedClient.clientState.queries.map((query) =>
    replaceData(query, limitPageCount(query.state.data))
  );
  let remainingByteCount = MAX_QUERY_CACHE_BYTES - getJsonByteCount(limitedClient);
  for (const candidate of sortByPriority(candidates)) {
    const query = fitQuery(candidate, remainingByteCount);
    if (!query) continue;
    queries.push(query);
    remainingByteCount -= getJsonByteCount(query) + ','.length;
  }
  return JSON.stringify(limitedClient);
}
