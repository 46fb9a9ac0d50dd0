import { AppError } from '../../../core/errors';
import { isTileOnPage } from '../../../core/geometry/tileGrid';
import type { ParsedInput } from '../../../core/operations';
import type { SignedTile } from '../../../core/operations/media';
import { getCollection } from '../database/collections';
import { getPageId } from '../database/ids';
import { consumeRenderBudget } from '../onDemand/consumeRenderBudget';
import { requireRecord } from '../operations/access';
import type { Caller } from '../operations/callers';
import type { ApiServices } from '../services';
import { findMissingTiles, getTileKey } from './storedTiles';

export async function getTiles(
  services: ApiServices,
  caller: Caller,
  { versionId, pageIndex, tiles }: ParsedInput<'getTiles'>,
): Promise<SignedTile[]> {
  const { firestore, objectStore } = services;
  const page = requireRecord(
    caller,
    await getCollection(firestore, 'pages')
      .doc(getPageId(versionId, pageIndex))
      .get(),
  );
  if (!tiles.every(tile => isTileOnPage(page, tile))) {
    throw new AppError(
      'invalid-input',
      `tiles contains an address outside page ${page.id}`,
    );
  }

  const missingTiles = await findMissingTiles(objectStore, page, tiles);
  if (missingTiles.length > 0) {
    await consumeRenderBudget(services, caller, missingTiles.length);
    await services.runTask('renderTiles', { page, tiles: missingTiles });
  }

  return Promise.all(
    tiles.map(async tile => {
      const key = getTileKey(page, tile);
      return { ...tile, key, url: await objectStore.signDownload(key) };
    }),
  );
}
