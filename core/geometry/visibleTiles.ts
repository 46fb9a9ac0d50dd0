import { TILE_SIZE_PX } from '../limits';
import type { PageDimensions } from '../records/proofs';
import { clampToPage, getBoundingRect, toPagePoint } from './coordinates';
import {
  getLevelSize,
  getMaxTileLevel,
  getTileBounds,
  type TileAddress,
} from './tileGrid';
import type { Rect, Size } from './types';

/** Upscaling below this factor is not visible, so it does not justify the next level. */
const MAX_UPSCALE = 1.15;

function selectTileLevel(
  page: PageDimensions,
  displayedWidthPx: number,
): number {
  const scale = displayedWidthPx / (page.width * MAX_UPSCALE);
  return Math.min(Math.ceil(Math.log2(scale)), getMaxTileLevel(page));
}

function getTileIndexes(startPx: number, endPx: number): number[] {
  const firstIndex = Math.floor(startPx / TILE_SIZE_PX);
  const length = Math.ceil(endPx / TILE_SIZE_PX) - firstIndex;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}

/** The tiles that cover the viewport, all of one level. Empty when the base image is sharp enough. */
export function getVisibleTiles(
  page: PageDimensions,
  frame: Rect,
  viewport: Size,
  pixelRatio: number,
): TileAddress[] {
  const level = selectTileLevel(page, frame.w * pixelRatio);
  if (level < 1) {
    return [];
  }
  const { width, height } = getLevelSize(page, level);
  const start = clampToPage(toPagePoint({ x: 0, y: 0 }, frame));
  const end = clampToPage(
    toPagePoint({ x: viewport.width, y: viewport.height }, frame),
  );
  const columns = getTileIndexes(start.x * width, end.x * width);
  const rows = getTileIndexes(start.y * height, end.y * height);
  return rows.flatMap(row => columns.map(column => ({ level, column, row })));
}

/** The normalized area that `tiles` cover. */
export function getTilesRect(
  page: PageDimensions,
  tiles: readonly TileAddress[],
): Rect {
  const corners = tiles.flatMap(tile => {
    const { width, height } = getLevelSize(page, tile.level);
    const { x, y, w, h } = getTileBounds(page, tile);
    return [
      { x: x / width, y: y / height },
      { x: (x + w) / width, y: (y + h) / height },
    ];
  });
  return getBoundingRect(corners);
}

/** Unique within a page. */
export function getTileId({ level, column, row }: TileAddress): string {
  return `${level}/${column}/${row}`;
}
