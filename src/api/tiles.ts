import DataLoader from 'dataloader';
import type { TileAddress } from '../../core/geometry/tileGrid';
import { getTileId } from '../../core/geometry/visibleTiles';
import { MAX_TILES_PER_REQUEST } from '../../core/limits';
import type { SignedTile } from '../../core/operations/media';
import type { Backend } from '../services/backend';

/** Batches the tiles requested in one tick, which the server then renders together. */
export function createTileLoader(
  backend: Backend,
  versionId: string,
  pageIndex: number,
): DataLoader<TileAddress, SignedTile> {
  async function loadBatch(
    tiles: readonly TileAddress[],
  ): Promise<(SignedTile | Error)[]> {
    const signedTiles = await backend.callOperation('getTiles', {
      versionId,
      pageIndex,
      tiles: [...tiles],
    });
    return tiles
      .map(getTileId)
      .map(
        tileId =>
          signedTiles.find(tile => getTileId(tile) === tileId) ??
          new Error(`getTiles omitted tile ${tileId}`),
      );
  }

  return new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_TILES_PER_REQUEST,
  });
}
