import { range } from 'es-toolkit';
import type { Point } from '../../../../core/geometry/types';
import type { Bitmap } from './bitmap';
import { pixelReaders } from './pixelReaders';

const { getLuma } = pixelReaders;

const MAX_PROFILE_LENGTH = 1024;
const SAMPLES_PER_LINE = 200;
const MAX_SHIFT_FRACTION = 0.15;
/** Lines of text correlate at every multiple of their leading, so the highest peak can be wrong. */
const PEAKS_PER_AXIS = 4;

type Profiles = Record<keyof Point, Float32Array>;

/** A smoothed gradient. The square root keeps one strong edge from outweighing many faint ones. */
function differentiateProfile(sums: Int32Array): Float32Array {
  const profile = new Float32Array(sums.length);
  // The last bin is skipped because it may be partial.
  for (let index = 3; index < sums.length - 1; index++) {
    const gradient =
      sums[index] + sums[index - 1] - sums[index - 2] - sums[index - 3];
    profile[index] = Math.sign(gradient) * Math.sqrt(Math.abs(gradient));
  }
  return profile;
}

/** Samples along diagonals, so that even a one-pixel rule is hit in both directions. */
function measureProfiles(
  { words, width, height }: Bitmap,
  binShift: number,
  stride: number,
): Profiles {
  const columnSums = new Int32Array((width >> binShift) + 1);
  const rowSums = new Int32Array((height >> binShift) + 1);
  const backgroundLuma = getLuma(words[0]);
  for (let y = 0; y < height; y++) {
    for (let x = y % stride; x < width; x += stride) {
      const level = getLuma(words[y * width + x]) - backgroundLuma;
      columnSums[x >> binShift] += level;
      rowSums[y >> binShift] += level;
    }
  }
  return {
    x: differentiateProfile(columnSums),
    y: differentiateProfile(rowSums),
  };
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

function findPeakLags(
  profileA: Float32Array,
  profileB: Float32Array,
): number[] {
  const lengthDifference = profileB.length - profileA.length;
  const maxShift = Math.ceil(profileB.length * MAX_SHIFT_FRACTION);
  const lags = range(
    Math.min(0, lengthDifference) - maxShift,
    Math.max(0, lengthDifference) + maxShift,
  );
  const scores = lags.map(lag => correlateProfiles(profileA, profileB, lag));
  return range(1, lags.length - 1)
    .filter(
      index =>
        scores[index] > scores[index - 1] && scores[index] >= scores[index + 1],
    )
    .sort((first, second) => scores[second] - scores[first])
    .slice(0, PEAKS_PER_AXIS)
    .map(index => lags[index]);
}

/** Lists approximate positions of A's origin in B, by cross-correlating projection profiles. */
export function estimateOffsets(bitmapA: Bitmap, bitmapB: Bitmap): Point[] {
  const longEdge = Math.max(bitmapB.width, bitmapB.height);
  const binShift = Math.max(
    0,
    Math.ceil(Math.log2(longEdge / MAX_PROFILE_LENGTH)),
  );
  const stride = Math.ceil(longEdge / SAMPLES_PER_LINE);
  const profilesA = measureProfiles(bitmapA, binShift, stride);
  const profilesB = measureProfiles(bitmapB, binShift, stride);
  const verticalLags = findPeakLags(profilesA.y, profilesB.y);
  return findPeakLags(profilesA.x, profilesB.x).flatMap(x =>
    verticalLags.map(y => ({ x: x << binShift, y: y << binShift })),
  );
}
