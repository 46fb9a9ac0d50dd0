import { difference, union } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { FILE_LIST_QUERY, FILES_PAGE_SIZE } from '../../api/files';
import { findDeletedFileIds, listOpenedFileIds } from '../../cache/cachedFiles';
import { useCache } from '../../context/CacheContext';
import { useServices } from '../../context/ServicesContext';
import { logError } from '../../utils/logError';
import { useRecords } from '../useRecords';

/** Drops the offline copies of files deleted on this or any other device. */
export function useDeletedFileCleanup(): void {
  const { backend } = useServices();
  const cache = useCache();
  const { data: files = [], isFetchedAfterMount } = useRecords(FILE_LIST_QUERY);
  const listedIds = files.map(file => file.id);
  const previousIdsRef = useRef(listedIds);
  const membershipKey = [...listedIds].sort().join();

  // A file that is missing from the list may only be on a later page, so the server decides.
  const removeDeletedFiles = useEffectEvent(async () => {
    const cachedIds = union(
      previousIdsRef.current.slice(0, FILES_PAGE_SIZE),
      listOpenedFileIds(cache.queryClient),
    );
    previousIdsRef.current = listedIds;
    const deletedIds = await findDeletedFileIds(
      backend,
      difference(cachedIds, listedIds),
    );
    await Promise.all(deletedIds.map(fileId => cache.removeFile(fileId)));
  });

  useEffect(() => {
    if (isFetchedAfterMount) {
      removeDeletedFiles().catch(logError);
    }
  }, [isFetchedAfterMount, membershipKey]);
}
