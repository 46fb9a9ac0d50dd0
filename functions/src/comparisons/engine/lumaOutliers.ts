import type { BitmapPair } from './bitmap';
import { pixelReaders } from './pixelReaders';

const { getLuma } = pixelReaders;

const GRAY_WORD_MULTIPLIER = 0x010101;

/** Reused for every smoothed neighborhood. */
const smoothedPair: BitmapPair = {
  width: 3,
  height: 3,
  wordsA: new Int32Array(9),
  wordsB: new Int32Array(9),
};

/** True when either version's luma at (x, y) is outside the range of the other's 3 × 3 neighborhood. */
export function isOutlier(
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

export function isSmoothedOutlier(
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
