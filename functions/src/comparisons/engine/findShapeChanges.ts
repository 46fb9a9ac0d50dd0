import type { PairAnalysis } from './analyzePair';
import type { BitmapPair } from './bitmap';
import { getBlockBounds } from './blockGrid';
import { measureNoiseFloor } from './measureNoiseFloor';
import { pixelReaders } from './pixelReaders';

const { getLuma } = pixelReaders;

const CONTRAST_TOLERANCE = 0.22;
/** Averaging 3 × 3 pixels dilutes a thin stroke, so the smoothed test allows less. */
const SMOOTHED_FACTOR = 0.6;
/** Rasterizers round a hairline to a whole pixel, which changes its average too. */
const HAIRLINE_SMOOTHED_FACTOR = 0.85;
/** From this size, the strokes of small text are wider than a hairline. */
const HIGH_RESOLUTION_LONG_EDGE_PX = 3000;
const GRAY_WORD_MULTIPLIER = 0x010101;

/** Reused for every smoothed neighborhood. */
const smoothedPair: BitmapPair = {
  width: 3,
  height: 3,
  wordsA: new Int32Array(9),
  wordsB: new Int32Array(9),
};

/** True when either version's luma at (x, y) is outside the range of the other's 3 × 3 neighborhood. */
function isOutlier(
  { wordsA, wordsB, width, height }: BitmapPair,
  x: number,
  y: number,
  tolerance: number,
): boolean {
  const lumaA = getLuma(wordsA[y * width + x]);
  const lumaB = getLuma(wordsB[y * width + x]);
  const darkerWords = lumaA < lumaB ? wordsA : wordsB;
  const lighterWords = lumaA < lumaB ? wordsB : wordsA;
  const darkLimit = Math.min(lumaA, lumaB) + tolerance;
  const lightLimit = Math.max(lumaA, lumaB) - tolerance;
  const right = Math.min(x + 2, width);
  const bottom = Math.min(y + 2, height);
  let hasDarkMatch = false;
  let hasLightMatch = false;
  for (let row = Math.max(y - 1, 0); row < bottom; row++) {
    for (let column = Math.max(x - 1, 0); column < right; column++) {
      const index = row * width + column;
      hasDarkMatch ||= getLuma(lighterWords[index]) <= darkLimit;
      hasLightMatch ||= getLuma(darkerWords[index]) >= lightLimit;
      if (hasDarkMatch && hasLightMatch) {
        return false;
      }
    }
  }
  return true;
}

/** The mean luma of the 3 × 3 pixels around (x, y), as a gray pixel. */
function getSmoothedWord(
  { width, height }: BitmapPair,
  words: Int32Array,
  x: number,
  y: number,
): number {
  const right = Math.min(x + 2, width);
  const bottom = Math.min(y + 2, height);
  let sum = 0;
  let pixelCount = 0;
  for (let row = Math.max(y - 1, 0); row < bottom; row++) {
    for (let column = Math.max(x - 1, 0); column < right; column++) {
      sum += getLuma(words[row * width + column]);
      pixelCount++;
    }
  }
  return Math.round(sum / pixelCount) * GRAY_WORD_MULTIPLIER;
}

function isSmoothedOutlier(
  pair: BitmapPair,
  x: number,
  y: number,
  tolerance: number,
): boolean {
  let index = 0;
  for (let row = y - 1; row <= y + 1; row++) {
    for (let column = x - 1; column <= x + 1; column++, index++) {
      smoothedPair.wordsA[index] = getSmoothedWord(
        pair,
        pair.wordsA,
        column,
        row,
      );
      smoothedPair.wordsB[index] = getSmoothedWord(
        pair,
        pair.wordsB,
        column,
        row,
      );
    }
  }
  return isOutlier(smoothedPair, 1, 1, tolerance);
}

function getSmoothedFactor({ grid, noiseKind }: PairAnalysis): number {
  const isHighResolution =
    Math.max(grid.width, grid.height) >= HIGH_RESOLUTION_LONG_EDGE_PX;
  return noiseKind === 'resampling' || isHighResolution
    ? HAIRLINE_SMOOTHED_FACTOR
    : SMOOTHED_FACTOR;
}

function hasShapeChange(
  analysis: PairAnalysis,
  blockIndex: number,
  noiseFloor: number,
): boolean {
  const { grid, readContrast } = analysis;
  const { wordsA, wordsB, width } = grid;
  const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
  let tolerance = noiseFloor;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const wordA = wordsA[y * width + x];
      const wordB = wordsB[y * width + x];
      if (
        wordA === wordB ||
        Math.abs(getLuma(wordA) - getLuma(wordB)) <= tolerance ||
        !isOutlier(grid, x, y, tolerance)
      ) {
        continue;
      }
      // Measuring contrast is slow, so it waits until the noise floor is exceeded.
      tolerance =
        noiseFloor +
        Math.round(CONTRAST_TOLERANCE * readContrast(blockIndex, 'luma'));
      if (
        isOutlier(grid, x, y, tolerance) &&
        isSmoothedOutlier(
          grid,
          x,
          y,
          Math.round(tolerance * getSmoothedFactor(analysis)),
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
export function findShapeChanges(analysis: PairAnalysis): number[] {
  return analysis.differingAreas.flatMap(area => {
    const noiseFloor = measureNoiseFloor(analysis.grid, area);
    return area.filter(blockIndex =>
      hasShapeChange(analysis, blockIndex, noiseFloor),
    );
  });
}
