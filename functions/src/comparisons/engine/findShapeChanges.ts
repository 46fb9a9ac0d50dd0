import { getLuma } from './bitmap';
import { getBlockBounds, type BlockGrid } from './blockGrid';
import type { ContrastReader } from './localContrast';

const BASE_TOLERANCE = 12;
const CONTRAST_TOLERANCE = 0.22;
/** Averaging 3 × 3 pixels dilutes a thin stroke, so the smoothed test allows less. */
const SMOOTHED_TOLERANCE_FACTOR = 0.6;

/** Coordinates outside the bitmap read its nearest edge pixel. */
function readLuma(
  { width, height }: BlockGrid,
  words: Int32Array,
  x: number,
  y: number,
): number {
  const column = Math.min(Math.max(x, 0), width - 1);
  const row = Math.min(Math.max(y, 0), height - 1);
  return getLuma(words[row * width + column]);
}

function readSmoothedLuma(
  grid: BlockGrid,
  words: Int32Array,
  x: number,
  y: number,
): number {
  let sum = 0;
  for (let row = y - 1; row <= y + 1; row++) {
    for (let column = x - 1; column <= x + 1; column++) {
      sum += readLuma(grid, words, column, row);
    }
  }
  return Math.round(sum / 9);
}

/** True when either version's value at (x, y) is outside the range of the other's 3 × 3 neighborhood. */
function isOutlier(
  grid: BlockGrid,
  readValue: typeof readLuma,
  x: number,
  y: number,
  tolerance: number,
): boolean {
  const valueA = readValue(grid, grid.wordsA, x, y);
  const valueB = readValue(grid, grid.wordsB, x, y);
  const darkerWords = valueA < valueB ? grid.wordsA : grid.wordsB;
  const lighterWords = valueA < valueB ? grid.wordsB : grid.wordsA;
  const darkLimit = Math.min(valueA, valueB) + tolerance;
  const lightLimit = Math.max(valueA, valueB) - tolerance;
  let hasDarkMatch = false;
  let hasLightMatch = false;
  for (let row = y - 1; row <= y + 1; row++) {
    for (let column = x - 1; column <= x + 1; column++) {
      hasDarkMatch ||= readValue(grid, lighterWords, column, row) <= darkLimit;
      hasLightMatch ||= readValue(grid, darkerWords, column, row) >= lightLimit;
      if (hasDarkMatch && hasLightMatch) {
        return false;
      }
    }
  }
  return true;
}

function hasShapeChange(
  grid: BlockGrid,
  blockIndex: number,
  readContrast: ContrastReader,
): boolean {
  const { wordsA, wordsB, width } = grid;
  const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
  let tolerance: number | undefined;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const index = y * width + x;
      const difference = Math.abs(
        getLuma(wordsA[index]) - getLuma(wordsB[index]),
      );
      if (
        difference <= BASE_TOLERANCE ||
        !isOutlier(grid, readLuma, x, y, tolerance ?? BASE_TOLERANCE)
      ) {
        continue;
      }
      tolerance ??= Math.round(
        BASE_TOLERANCE + CONTRAST_TOLERANCE * readContrast(blockIndex).luma,
      );
      if (
        isOutlier(grid, readLuma, x, y, tolerance) &&
        isOutlier(
          grid,
          readSmoothedLuma,
          x,
          y,
          Math.round(tolerance * SMOOTHED_TOLERANCE_FACTOR),
        )
      ) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Finds blocks where a stroke appeared or disappeared. An edge may move by one
 * pixel, and a stroke may be sharper or softer, without counting as a change.
 */
export function findShapeChanges(
  grid: BlockGrid,
  differingBlocks: number[],
  readContrast: ContrastReader,
): number[] {
  return differingBlocks.filter(blockIndex =>
    hasShapeChange(grid, blockIndex, readContrast),
  );
}
