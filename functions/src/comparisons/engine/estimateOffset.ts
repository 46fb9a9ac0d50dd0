import type { Point } from '../../../../core/geometry/types';
import { getLuma, type Bitmap } from './bitmap';

/** Each profile samples every nth pixel of a line; a prime avoids locking onto a pattern. */
const SAMPLE_STRIDE = 7;
const MAX_SHIFT_FRACTION = 0.15;

/** The square root keeps one strong edge from outweighing many faint ones. */
function compressProfile(sums: Int32Array): Float32Array {
  const profile = new Float32Array(sums.length);
  for (let index = 2; index < sums.length; index++) {
    const gradient = sums[index] - sums[index - 2];
    profile[index] = Math.sign(gradient) * Math.sqrt(Math.abs(gradient));
  }
  return profile;
}

function getColumnProfile({ words, width, height }: Bitmap): Float32Array {
  const sums = new Int32Array(width);
  for (let y = 0; y < height; y += SAMPLE_STRIDE) {
    for (let x = 0; x < width; x++) {
      sums[x] += getLuma(words[y * width + x]);
    }
  }
  return compressProfile(sums);
}

function getRowProfile({ words, width, height }: Bitmap): Float32Array {
  const sums = new Int32Array(height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += SAMPLE_STRIDE) {
      sums[y] += getLuma(words[y * width + x]);
    }
  }
  return compressProfile(sums);
}

function correlateProfiles(
  profileA: Float32Array,
  profileB: Float32Array,
  lag: number,
): number {
  const endIndex = Math.min(profileA.length, profileB.length - lag);
  let correlation = 0;
  for (let index = Math.max(0, -lag); index < endIndex; index++) {
    correlation += profileA[index] * profileB[index + lag];
  }
  return correlation;
}

function findBestLag(profileA: Float32Array, profileB: Float32Array): number {
  const lengthDifference = profileB.length - profileA.length;
  const maxShift = Math.round(profileB.length * MAX_SHIFT_FRACTION);
  const minLag = Math.min(0, lengthDifference) - maxShift;
  const maxLag = Math.max(0, lengthDifference) + maxShift;
  let bestLag = lengthDifference >> 1;
  let bestCorrelation = correlateProfiles(profileA, profileB, bestLag);
  for (let lag = minLag; lag <= maxLag; lag++) {
    const correlation = correlateProfiles(profileA, profileB, lag);
    if (correlation > bestCorrelation) {
      bestCorrelation = correlation;
      bestLag = lag;
    }
  }
  return bestLag;
}

/** Estimates the position of A's origin in B by cross-correlating projection profiles. */
export function estimateOffset(bitmapA: Bitmap, bitmapB: Bitmap): Point {
  return {
    x: findBestLag(getColumnProfile(bitmapA), getColumnProfile(bitmapB)),
    y: findBestLag(getRowProfile(bitmapA), getRowProfile(bitmapB)),
  };
}
