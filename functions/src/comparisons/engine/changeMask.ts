import type { Rect, Size } from '../../../../core/geometry/types';
import { getBlockBounds, type BlockGrid, type Bounds } from './blockGrid';
import { pixelReaders } from './pixelReaders';

const { getBlue, getGreen, getRed } = pixelReaders;

const MAX_MASK_LONG_EDGE = 1024;
/** In a changed block, pixels below this fraction of its peak difference stay untinted. */
const MIN_PEAK_FRACTION = 0.3;

/** Covers B's page at a reduced resolution; a cell is 1 where the artwork changed. */
export interface ChangeMask extends Size {
  cells: Uint8Array;
}

function getPixelDifference(
  { wordsA, wordsB }: BlockGrid,
  index: number,
): number {
  return (
    Math.abs(getRed(wordsA[index]) - getRed(wordsB[index])) +
    Math.abs(getGreen(wordsA[index]) - getGreen(wordsB[index])) +
    Math.abs(getBlue(wordsA[index]) - getBlue(wordsB[index]))
  );
}

function getPeakDifference(grid: BlockGrid, bounds: Bounds): number {
  let peak = 0;
  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (let x = bounds.left; x < bounds.right; x++) {
      peak = Math.max(peak, getPixelDifference(grid, y * grid.width + x));
    }
  }
  return peak;
}

/** Maps grid pixels to mask cells along one axis. Artwork cropped off B maps to B's nearest edge. */
function createCellLookup(
  gridLength: number,
  pageStart: number,
  pageLength: number,
  cellCount: number,
): Int32Array {
  return new Int32Array(gridLength).map((_, position) => {
    const cell = Math.floor(((position - pageStart) * cellCount) / pageLength);
    return Math.min(Math.max(cell, 0), cellCount - 1);
  });
}

/** `pageB` is the pixel rectangle of B's page within the grid. */
export function createChangeMask(
  grid: BlockGrid,
  changedBlocks: Iterable<number>,
  pageB: Rect,
): ChangeMask {
  const scale = Math.min(1, MAX_MASK_LONG_EDGE / Math.max(pageB.w, pageB.h));
  const width = Math.ceil(pageB.w * scale);
  const height = Math.ceil(pageB.h * scale);
  const cells = new Uint8Array(width * height);
  const columns = createCellLookup(grid.width, pageB.x, pageB.w, width);
  const rows = createCellLookup(grid.height, pageB.y, pageB.h, height);
  for (const blockIndex of changedBlocks) {
    const bounds = getBlockBounds(grid, blockIndex);
    const threshold = getPeakDifference(grid, bounds) * MIN_PEAK_FRACTION;
    for (let y = bounds.top; y < bounds.bottom; y++) {
      for (let x = bounds.left; x < bounds.right; x++) {
        const cellIndex = rows[y] * width + columns[x];
        if (
          cells[cellIndex] === 0 &&
          getPixelDifference(grid, y * grid.width + x) > threshold
        ) {
          cells[cellIndex] = 1;
        }
      }
    }
  }
  return { cells, width, height };
}
