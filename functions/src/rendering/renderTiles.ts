import {
  getLevelSize,
  getTileBounds,
  type TileAddress,
} from '../../../core/geometry/tileGrid';
import type { Rect } from '../../../core/geometry/types';
import { MAX_TILES_PER_REQUEST, TILE_SIZE_PX } from '../../../core/limits';
import type { PageDimensions } from '../../../core/records/proofs';
import {
  cropImage,
  encodeImage,
  hasTransparentPixels,
  loadRaster,
} from './encodeRaster';
import type { PageSource } from './pageSource';
import type { EncodedImage } from './types';

const MAX_BLOCK_PIXELS = MAX_TILES_PER_REQUEST * TILE_SIZE_PX ** 2;

/** Nearby tiles of one level, which share one decoding pass. */
interface TileBlock {
  level: number;
  region: Rect;
  tileIndexes: number[];
}

export async function renderTiles(
  source: PageSource,
  pageIndex: number,
  tiles: TileAddress[],
): Promise<EncodedImage[]> {
  const page = source.pages[pageIndex];
  const images = new Array<EncodedImage>(tiles.length);
  for (const { level, region, tileIndexes } of groupTiles(page, tiles)) {
    const size = getLevelSize(page, level);
    const raster = await source.renderViewport(pageIndex, { size, region }, 1);
    const hasTransparency = hasTransparentPixels(raster);
    await Promise.all(
      tileIndexes.map(async tileIndex => {
        const bounds = getTileBounds(page, tiles[tileIndex]);
        const tile = cropImage(loadRaster(raster), {
          ...bounds,
          x: bounds.x - region.x,
          y: bounds.y - region.y,
        });
        images[tileIndex] = await encodeImage(tile, hasTransparency);
      }),
    );
  }
  return images;
}

function groupTiles(page: PageDimensions, tiles: TileAddress[]): TileBlock[] {
  const blocks: TileBlock[] = [];
  tiles.forEach((tile, tileIndex) => {
    const bounds = getTileBounds(page, tile);
    const block = blocks.find(({ level, region }) => {
      const { w, h } = getUnion(region, bounds);
      return level === tile.level && w * h <= MAX_BLOCK_PIXELS;
    });
    if (block) {
      block.region = getUnion(block.region, bounds);
      block.tileIndexes.push(tileIndex);
    } else {
      blocks.push({
        level: tile.level,
        region: bounds,
        tileIndexes: [tileIndex],
      });
    }
  });
  return blocks;
}

function getUnion(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(first.x + first.w, second.x + second.w) - x,
    h: Math.max(first.y + first.h, second.y + second.h) - y,
  };
}
