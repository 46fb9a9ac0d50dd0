import { useIsFetching, useQuery } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import type { TileAddress } from '../../../core/geometry/tileGrid';
import { getTileId } from '../../../core/geometry/visibleTiles';
import { MAX_TILES_PER_REQUEST } from '../../../core/limits';
import type { ReviewPage } from '../../../core/records/review';
import { callOperation, RENDER_TIMEOUT_MS } from './callOperation';
import { signedUrlQueryOptions } from './useImageUrl';

type TileLoader = DataLoader<TileAddress, string | undefined>;

const loadersByPageId: Partial<Record<string, TileLoader>> = {};

function createTileLoader({ versionId, index }: ReviewPage): TileLoader {
  return new DataLoader(
    async tiles => {
      const input = { versionId, pageIndex: index, tiles: [...tiles] };
      const signed = await callOperation('getTiles', input, RENDER_TIMEOUT_MS);
      const urlsById = new Map(signed.map(tile => [getTileId(tile), tile.url]));
      return tiles.map(tile => urlsById.get(getTileId(tile)));
    },
    { cache: false, maxBatchSize: MAX_TILES_PER_REQUEST },
  );
}

function getTileLoader(page: ReviewPage): TileLoader {
  return (loadersByPageId[page.id] ??= createTileLoader(page));
}

/** Tiles of one page that mount together share a request. */
export function useTileUrl(
  page: ReviewPage,
  tile: TileAddress,
): string | undefined {
  return useQuery({
    ...signedUrlQueryOptions,
    queryKey: ['tileUrl', page.id, getTileId(tile)],
    queryFn: () => getTileLoader(page).load(tile),
  }).data;
}

export function useIsRenderingTiles(page: ReviewPage): boolean {
  return useIsFetching({ queryKey: ['tileUrl', page.id] }) > 0;
}
