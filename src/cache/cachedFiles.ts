import type { Query, QueryClient } from '@tanstack/react-query';
import { chunk, difference, orderBy, uniq, uniqBy } from 'es-toolkit';
import type { FileRecord } from '../../core/records/base';
import type { ProofFile } from '../../core/records/proofs';
import { getFilesByIdQuery, MAX_IDS_PER_QUERY } from '../api/files';
import type { Backend } from '../services/backend';

function getReferencedFileIds({ state }: Query): string[] {
  const records = Array.isArray(state.data)
    ? (state.data as Partial<FileRecord>[])
    : [];
  return records.flatMap(record => record.fileId ?? []);
}

/** The newest copy of every file record in the cache, in the order of the Files list. */
export function listCachedFiles(queryClient: QueryClient): ProofFile[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['records', 'files'] });
  const files = orderBy(
    queries,
    [query => query.state.dataUpdatedAt],
    ['desc'],
  ).flatMap(query => (query.state.data as ProofFile[] | undefined) ?? []);
  return orderBy(
    uniqBy(files, file => file.id),
    ['state', 'updatedAt'],
    ['asc', 'desc'],
  );
}

/** Ids of the files whose versions are cached, because the owner opened them. */
export function listOpenedFileIds(queryClient: QueryClient): string[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['records', 'versions'] });
  return uniq(queries.flatMap(getReferencedFileIds));
}

/** Skips observed queries: their listeners receive the deletion from the server. */
export function removeQueriesOfFile(
  queryClient: QueryClient,
  fileId: string,
): void {
  queryClient.removeQueries({
    type: 'inactive',
    predicate: query =>
      query.queryHash.includes(fileId) ||
      getReferencedFileIds(query).includes(fileId),
  });
}

function fetchFiles(backend: Backend, fileIds: string[]): Promise<ProofFile[]> {
  return new Promise((resolve, reject) => {
    const unsubscribe = backend.watchRecords(
      getFilesByIdQuery(fileIds),
      files => {
        unsubscribe();
        resolve(files);
      },
      reject,
    );
  });
}

export async function findDeletedFileIds(
  backend: Backend,
  fileIds: string[],
): Promise<string[]> {
  const batches = await Promise.all(
    chunk(fileIds, MAX_IDS_PER_QUERY).map(ids => fetchFiles(backend, ids)),
  );
  return difference(
    fileIds,
    batches.flat().map(file => file.id),
  );
}
