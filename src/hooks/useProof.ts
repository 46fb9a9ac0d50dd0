import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, ProofFile, Version } from '../../core/records/proofs';
import { getFileQuery } from '../api/files';
import { getPagesQuery, getVersionsQuery } from '../api/versions';
import { listCachedFiles } from '../cache/cachedFiles';
import { getFirstRecord, useListenerOptions, useRecords } from './useRecords';

/** `data` is null when the file has been deleted. */
export function useFile(fileId: string): UseQueryResult<ProofFile | null> {
  const queryClient = useQueryClient();
  return useQuery({
    ...useListenerOptions(getFileQuery(fileId)),
    select: getFirstRecord,
    // The copy in the Files list saves a round trip when the file is first opened.
    placeholderData: () => {
      const listedFile = listCachedFiles(queryClient).find(
        file => file.id === fileId,
      );
      return listedFile && [listedFile];
    },
  });
}

/** Oldest first, including a processing or failed version. */
export function useVersions(fileId: string): UseQueryResult<Version[]> {
  return useRecords(getVersionsQuery(fileId));
}

/** In page order. Idle while `versionId` is missing. */
export function usePages(
  versionId: string | null | undefined,
): UseQueryResult<Page[]> {
  return useRecords(versionId ? getPagesQuery(versionId) : null);
}
