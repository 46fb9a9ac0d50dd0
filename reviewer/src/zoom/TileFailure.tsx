import { notifyManager, type QueryFilters } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../api/queryClient';
import { Button } from '../components/Button';

function subscribeToQueries(listener: () => void): () => void {
  return queryClient
    .getQueryCache()
    .subscribe(notifyManager.batchCalls(listener));
}

/** Without it, the enlarged base image would pass for the file's own resolution. */
export function TileFailure({ pageId }: { pageId: string }): ReactNode {
  const { t } = useTranslation(['common', 'viewer']);
  const failedTiles: QueryFilters = {
    queryKey: ['tileUrl', pageId],
    type: 'active',
    predicate: ({ state }) => state.status === 'error' && !state.data,
  };
  const hasFailed = useSyncExternalStore(
    subscribeToQueries,
    () => queryClient.getQueryCache().findAll(failedTiles).length > 0,
  );
  if (!hasFailed) {
    return null;
  }
  return (
    <div className="tile-failure banner" role="alert">
      {t('viewer:pages.detailFailed')}
      <Button
        variant="text"
        onClick={() => void queryClient.refetchQueries(failedTiles)}
      >
        {t('actions.retry')}
      </Button>
    </div>
  );
}
