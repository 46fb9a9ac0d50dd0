import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { MEGABYTE } from '../../core/limits';

type StoredQuery = DehydratedState['queries'][number];

// Hermes implements TextEncoder, but React Native's typings omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Android cannot read back an AsyncStorage entry above 2 MB. */
const MAX_RECORD_CACHE_BYTES = 1.75 * MEGABYTE;

/** Keeps a long scroll through Files or Activity from displacing the opened files. */
export const MAX_CACHED_LIST_LENGTH = 300;

function isPagedList({ queryKey }: StoredQuery): boolean {
  return queryKey.includes('files') || queryKey.includes('activity');
}

/** No screen can be reached offline without the user and the Files list. */
function isRequiredAtLaunch({ queryKey }: StoredQuery): boolean {
  return queryKey.includes('users') || queryKey.includes('files');
}

function compareByPriority(a: StoredQuery, b: StoredQuery): number {
  return (
    Number(isRequiredAtLaunch(b)) - Number(isRequiredAtLaunch(a)) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}

/** Keeps the last good data of a query whose reload failed, without the error. */
function prepareQuery(query: StoredQuery): StoredQuery {
  const { state } = query;
  const data =
    isPagedList(query) && Array.isArray(state.data)
      ? state.data.slice(0, MAX_CACHED_LIST_LENGTH)
      : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null },
  };
}

/** Omits the least recently loaded queries that exceed MAX_RECORD_CACHE_BYTES. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(prepareQuery)
    .sort(compareByPriority);
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_RECORD_CACHE_BYTES;
  for (const query of candidates) {
    const sizeBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (sizeBytes <= remainingBytes) {
      remainingBytes -= sizeBytes;
      queries.push(query);
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
