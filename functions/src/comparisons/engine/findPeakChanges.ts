import type { PairAnalysis } from './analyzePair';
import { findConnectedComponents } from './connectedComponents';
import { isSubpixelMove } from './isSubpixelMove';
import { getPeakPercentile, MIN_NOISY_AREA_BLOCKS } from './peakDifferences';

const MIN_PEAK_DIFFERENCE = 96;
const NOISE_PERCENTILE = 0.98;
const NOISE_MULTIPLIER = 2.5;
/** More differing areas than this suggest that the text was laid out or drawn again. */
const MAX_ISOLATED_AREA_COUNT = 16;

/**
 * Finds differences far above the pair's noise. At a low resolution, one digit
 * is within a pixel of another, so the shape test cannot tell them apart.
 */
export function findPeakChanges({
  grid,
  noiseKind,
  isHighResolution,
  differingBlocks,
  differingAreas,
  peaks,
}: PairAnalysis): number[] {
  if (noiseKind === 'resampling' || isHighResolution) {
    return [];
  }
  const isNoiseFree =
    noiseKind === 'none' && differingAreas.length <= MAX_ISOLATED_AREA_COUNT;
  const pageNoise = getPeakPercentile(peaks, differingBlocks, NOISE_PERCENTILE);
  const peakBlocks = differingAreas.flatMap(area => {
    const isIsolated = isNoiseFree && area.length < MIN_NOISY_AREA_BLOCKS;
    if (isIsolated && isSubpixelMove(grid, area)) {
      return [];
    }
    const noise = isIsolated ? 0 : pageNoise;
    const threshold = Math.max(MIN_PEAK_DIFFERENCE, NOISE_MULTIPLIER * noise);
    return area.filter(blockIndex => peaks[blockIndex] >= threshold);
  });
  return findConnectedComponents(peakBlocks, {
    width: grid.columnCount,
    height: grid.rowCount,
  })
    .filter(component => !isSubpixelMove(grid, component))
    .flat();
}
