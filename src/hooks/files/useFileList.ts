import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDebounce } from 'use-debounce';
import type { ProofFile } from '../../../core/records/proofs';
import { getQueryTerm, matchesSearch } from '../../../core/search';
import {
  FILE_LIST_QUERY,
  FILES_PAGE_SIZE,
  getFileSearchQuery,
} from '../../api/files';
import { listCachedFiles } from '../../cache/cachedFiles';
import { useIsOnline } from '../useIsOnline';
import { usePagedRecords, type Paging } from '../usePagedRecords';

const SEARCH_DEBOUNCE_MS = 250;

interface FileList {
  files: ProofFile[];
  isSearching: boolean;
  /** The search text has changed, and its query has not started yet. */
  isDebouncing: boolean;
  query: UseQueryResult<ProofFile[]>;
  paging: Paging;
}

/** Loaded files are filtered at once; the server's matches replace them on arrival. */
export function useFileList(searchText: string): FileList {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const term = getQueryTerm(searchText);
  const [debouncedTerm] = useDebounce(term, SEARCH_DEBOUNCE_MS);
  const isSearching = term !== null;
  const isDebouncing = isSearching && term !== debouncedTerm;
  const searchQuery =
    isSearching && isOnline && debouncedTerm
      ? getFileSearchQuery(debouncedTerm)
      : null;

  const list = usePagedRecords(FILE_LIST_QUERY);
  const search = usePagedRecords(searchQuery, { isPersisted: false });
  const { query, paging } = searchQuery ? search : list;
  const loadedFiles = isOnline
    ? (query.data ?? list.query.data ?? [])
    : listCachedFiles(queryClient);
  const files = isSearching
    ? loadedFiles.filter(file => matchesSearch(file.name, searchText))
    : loadedFiles;

  // The server matches only one word, so a full page can hold few complete matches.
  const needsMoreMatches =
    searchQuery !== null && files.length < FILES_PAGE_SIZE;
  const loadMoreMatches = useEffectEvent(search.paging.loadMore);
  useEffect(() => {
    if (needsMoreMatches) {
      loadMoreMatches();
    }
  }, [needsMoreMatches, search.query.data]);

  return { files, isSearching, isDebouncing, query, paging };
}
