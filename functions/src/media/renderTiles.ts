import { AppError } from '../../../core/errors';
import type { TileAddress } from '../../../core/geometry/tileGrid';
import type { Page } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { withTaskLease } from '../onDemand/withTaskLease';
import { withVersionDocument } from '../rendering/withVersionDocument';
import type { RenderingServices } from '../services';
import { findMissingTiles, getTileKey } from './storedTiles';

export interface TileTask {
  page: Page;
  tiles: TileAddress[];
}

async function renderMissingTiles(
  services: RenderingServices,
  { page, tiles }: TileTask,
): Promise<void> {
  const { firestore, objectStore } = services;
  const missingTiles = await findMissingTiles(objectStore, page, tiles);
  if (missingTiles.length === 0) {
    return;
  }
  const version = (
    await getCollection(firestore, 'versions').doc(page.versionId).get()
  ).data();
  if (!version) {
    throw new AppError('not-found', `Version ${page.versionId} was deleted`);
  }
  const images = await withVersionDocument(services, version, document =>
    document.renderTiles(page.index, missingTiles),
  );
  await Promise.all(
    images.map((image, index) =>
      objectStore.putObject(
        getTileKey(page, missingTiles[index]),
        image.bytes,
        image.contentType,
      ),
    ),
  );
}

export function renderTiles(
  services: RenderingServices,
  task: TileTask,
): Promise<void> {
  const subject = {
    ownerId: task.page.ownerId,
    keyParts: ['tiles', task.page.id],
  };
  return withTaskLease(services, subject, () =>
    renderMissingTiles(services, task),
  );
}
