import { extname } from 'node:path/posix';
import type { TileAddress } from '../../../core/geometry/tileGrid';
import type { Page } from '../../../core/records/proofs';
import { getImageKey } from '../storage/objectKeys';
import type { ObjectStore } from '../storage/objectStore';

export function getTileKey(
  page: Page,
  { level, column, row }: TileAddress,
): string {
  return getImageKey(
    { id: page.versionId, ownerId: page.ownerId, fileId: page.fileId },
    `tiles/${page.index}/${level}-${column}-${row}${extname(page.imageKey)}`,
  );
}

export async function findMissingTiles(
  objectStore: ObjectStore,
  page: Page,
  tiles: TileAddress[],
): Promise<TileAddress[]> {
  const storedObjects = await Promise.all(
    tiles.map(tile => objectStore.findObject(getTileKey(page, tile))),
  );
  return tiles.filter((_tile, index) => storedObjects[index] === null);
}
