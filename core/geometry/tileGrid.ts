import { TILE_SIZE_PX } from '../limits';
import type { PageDimensions } from '../records/proofs';
import type { Rect, Size } from './types';

/** Level 0 is the base image. Each level doubles it, up to the page's detail size. */
export interface TileAddress {
  level: number;
  column: number;
  row: number;
}

export function getMaxTileLevel(page: PageDimensions): number {
  const detailScale =
    Math.max(page.detailWidth, page.detailHeight) /
    Math.max(page.width, page.height);
  return Math.max(0, Math.ceil(Math.log2(detailScale)));
}

export function getLevelSize(page: PageDimensions, level: number): Size {
  if (level >= getMaxTileLevel(page)) {
    return { width: page.detailWidth, height: page.detailHeight };
  }
  return { width: page.width * 2 ** level, height: page.height * 2 ** level };
}

/** Pixel bounds within the tile's level. Tiles on the right and bottom edges are smaller. */
export function getTileBounds(page: PageDimensions, tile: TileAddress): Rect {
  const { width, height } = getLevelSize(page, tile.level);
  const x = tile.column * TILE_SIZE_PX;
  const y = tile.row * TILE_SIZE_PX;
  return {
    x,
    y,
    w: Math.min(TILE_SIZE_PX, width - x),
    h: Math.min(TILE_SIZE_PX, height - y),
  };
}

export function isTileOnPage(page: PageDimensions, tile: TileAddress): boolean {
  const { w, h } = getTileBounds(page, tile);
  return tile.level <= getMaxTileLevel(page) && w > 0 && h > 0;
}
