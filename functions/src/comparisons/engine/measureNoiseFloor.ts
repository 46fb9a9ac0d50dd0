import { clamp, median } from 'es-toolkit';
import { getBlockBounds, sampleBlocks, type BlockGrid } from './blockGrid';
import { pixelReaders } from './pixelReaders';

const { getLuma } = pixelReaders;

/** In luma levels. The maximum keeps a large edit from passing for its own noise. */
const MIN_NOISE_FLOOR = 10;
const MAX_NOISE_FLOOR = 24;
/** Noise covers a whole picture, so a smaller area that differs is more likely an edit. */
const MIN_NOISY_BLOCK_COUNT = 400;
const SAMPLE_COUNT = 100;
const PEAK_MULTIPLIER = 2;

function getPeakLumaDifference(grid: BlockGrid, blockIndex: number): number {
  const { wordsA, wordsB, width } = grid;
  const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
  let peak = 0;
  for (let y = top; y < bottom; y++) {
    for (let index = y * width + left; index < y * width + right; index++) {
      peak = Math.max(
        peak,
        Math.abs(getLuma(wordsA[index]) - getLuma(wordsB[index])),
      );
    }
  }
  return peak;
}

/** The luma difference that noise can reach in one connected area of differing blocks. */
export function measureNoiseFloor(grid: BlockGrid, area: number[]): number {
  if (area.length < MIN_NOISY_BLOCK_COUNT) {
    return MIN_NOISE_FLOOR;
  }
  const peaks = sampleBlocks(area, SAMPLE_COUNT).map(blockIndex =>
    getPeakLumaDifference(grid, blockIndex),
  );
  return clamp(
    Math.round(PEAK_MULTIPLIER * median(peaks)),
    MIN_NOISE_FLOOR,
    MAX_NOISE_FLOOR,
  );
}
