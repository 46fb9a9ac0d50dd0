import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TileAddress } from '../../../core/geometry/tileGrid';
import { MINUTE_MS } from '../../../core/limits';
import type { Page } from '../../../core/records/proofs';
import { createTileLoader } from '../../api/tiles';
import { useCache } from '../../context/CacheContext';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../utils/toasts';

export interface LoadedTile extends TileAddress {
  uri: string;
}

/** The system may purge a cached file, so its URI is resolved again after this time. */
const TILE_STALE_TIME_MS = 5 * MINUTE_MS;

/** Downloads `tiles`. The previous set stays until the next is complete. */
export function useDetailTiles(
  page: Page,
  tiles: readonly TileAddress[],
): LoadedTile[] {
  const { t } = useTranslation('viewer');
  const { backend } = useServices();
  const { imageCache, queryClient } = useCache();
  const tileLoader = useMemo(
    () => createTileLoader(backend, page.versionId, page.index),
    [backend, page.versionId, page.index],
  );

  function loadTile(tile: TileAddress): Promise<LoadedTile> {
    return queryClient.fetchQuery({
      queryKey: ['tile', page.id, tile],
      queryFn: async () => {
        const { key, url } = await tileLoader.load(tile);
        return { ...tile, uri: await imageCache.resolveUri(key, url) };
      },
      staleTime: TILE_STALE_TIME_MS,
    });
  }

  const { data, isError } = useQuery({
    queryKey: ['tiles', page.id, tiles],
    queryFn: () => Promise.all(tiles.map(loadTile)),
    placeholderData: keepPreviousData,
    retry: false,
  });

  useEffect(() => {
    if (isError) {
      showErrorToast(t('pages.detailFailed'));
    }
  }, [isError, t]);

  return data ?? [];
}
