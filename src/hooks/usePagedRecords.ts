import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type {
  OwnerCollectionName,
  OwnerCollections,
} from '../../core/records/collections';
import { useCache } from '../context/CacheContext';
import type { RecordQuery } from '../services/backend';
import { showErrorToast } from '../utils/toasts';
import { useErrorMessage } from './useErrorMessage';
import { useIsOnline } from './useIsOnline';
import { useRecords, type RecordOptions } from './useRecords';

export interface Paging {
  isRefreshing: boolean;
  isLoadingMore: boolean;
  refreshList: () => void;
  loadMore: () => void;
}

interface PagedRecords<Item> {
  query: UseQueryResult<Item[]>;
  paging: Paging;
}

/** `recordQuery.limit` is the size of the first page. */
export function usePagedRecords<Name extends OwnerCollectionName>(
  recordQuery: RecordQuery<Name> | null,
  options?: RecordOptions,
): PagedRecords<OwnerCollections[Name]> {
  const { recordListeners } = useCache();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const query = useRecords(recordQuery, options);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isLoadingMore, setIsLoadingMore] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  async function loadMore(): Promise<void> {
    if (recordQuery && recordListeners.extendLimit(recordQuery)) {
      setIsLoadingMore(true);
      await query.refetch();
      setIsLoadingMore(false);
    }
  }

  return {
    query,
    paging: {
      isRefreshing: isRefreshing && isOnline,
      isLoadingMore: isLoadingMore && isOnline,
      refreshList: () => void refreshList(),
      loadMore: () => void loadMore(),
    },
  };
}
