import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { MEGABYTE } from '../../../core/limits';
import {
  MAX_CACHED_LIST_LENGTH,
  serializeCache,
} from '../../../src/cache/serializeCache';

/** 0.6 MB in UTF-8, but half as many UTF-16 code units. */
const LARGE_TEXT = 'я'.repeat(0.3 * MEGABYTE);

/** `dataByCollection` is ordered from least to most recently loaded. */
function serializeRecords(dataByCollection: Record<string, unknown[]>) {
  const queryClient = new QueryClient();
  Object.entries(dataByCollection).forEach(([collection, data], index) =>
    queryClient.setQueryData(['records', collection], data, {
      updatedAt: index + 1,
    }),
  );
  return serializeCache({
    buster: '',
    timestamp: 0,
    clientState: dehydrate(queryClient),
  });
}

function parseQueries(json: string) {
  return (JSON.parse(json) as PersistedClient).clientState.queries;
}

const OVERSIZED_CACHE = {
  files: [LARGE_TEXT],
  pages: [LARGE_TEXT],
  decisions: [LARGE_TEXT],
  comments: [LARGE_TEXT],
};

test('stays under the 2 MB entry limit of Android, counted in UTF-8', () => {
  expect(Buffer.byteLength(serializeRecords(OVERSIZED_CACHE))).toBeLessThan(
    2 * MEGABYTE,
  );
});

test('keeps the Files list, then the most recently loaded queries', () => {
  const queries = parseQueries(serializeRecords(OVERSIZED_CACHE));

  expect(queries.map(query => query.queryKey[1])).toEqual([
    'files',
    'comments',
  ]);
});

test('truncates a paged list but never the comments of a version', () => {
  const records = Array.from({ length: 1000 }, (_, id) => ({ id }));

  const [comments, activity] = parseQueries(
    serializeRecords({ activity: records, comments: records }),
  );

  expect(activity.state.data).toHaveLength(MAX_CACHED_LIST_LENGTH);
  expect(comments.state.data).toHaveLength(1000);
});
