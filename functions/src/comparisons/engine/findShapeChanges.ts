import { clamp } from 'es-toolkit';
import type { PairAnalysis } from './analyzePair';
import { getBlockBounds } from './blockGrid';
import { isOutlier, isSmoothedOutlier } from './lumaOutliers';
import { getPeakPercentile, MIN_NOISY_AREA_BLOCKS } from './peakDifferences';
import { pixelReaders } from './pixelReaders';

const { getLuma } = pixelReaders;

/** In luma levels. The maximum keeps a large edit from passing for its own noise. */
const MIN_NOISE_FLOOR = 10;
const MAX_NOISE_FLOOR = 24;
const MEDIAN_PEAK_MULTIPLIER = 3;
const CONTRAST_TOLERANCE = 0.22;
/** Averaging 3 × 3 pixels dilutes a thin stroke, so the smoothed test allows less. */
const SMOOTHED_FACTOR = 0.6;
/** Rasterizers round a hairline to a whole pixel, which changes its average too. */
const HAIRLINE_SMOOTHED_FACTOR = 0.85;

/** The luma difference that noise can reach in one connected area of differing blocks. */
function measureNoiseFloor({ peaks }: PairAnalysis, area: number[]): number {
  if (area.length < MIN_NOISY_AREA_BLOCKS) {
    return MIN_NOISE_FLOOR;
  }
  return clamp(
    MEDIAN_PEAK_MULTIPLIER * getPeakPercentile(peaks, area, 0.5),
    MIN_NOISE_FLOOR,
    MAX_NOISE_FLOOR,
  );
}

function getSmoothedFactor({
  noiseKind,
  isHighResolution,
}: PairAnalysis): number {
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
    const noiseFloor = measureNoiseFloor(analysis, area);
    return area.filter(
      blockIndex =>
        analysis.peaks[blockIndex] > noiseFloor &&
        hasShapeChange(analysis, blockIndex, noiseFloor),
    );
  });
}
