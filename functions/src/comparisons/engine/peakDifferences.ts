import { getBlockBounds, sampleBlocks, type BlockGrid } from './blockGrid';
import { pixelReaders } from './pixelReaders';

const { getLuma } = pixelReaders;

/** Noise covers a whole picture, so a smaller area that differs is more likely an edit. */
export const MIN_NOISY_AREA_BLOCKS = 400;
const SAMPLE_COUNT = 2000;

/** The largest luma difference in each block, by block index. */
export function measurePeakDifferences(
  grid: BlockGrid,
  differingBlocks: number[],
): Uint8Array {
  const { wordsA, wordsB, width, columnCount, rowCount } = grid;
  const peaks = new Uint8Array(columnCount * rowCount);
  for (const blockIndex of differingBlocks) {
    const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
    let peak = 0;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const index = y * width + x;
        peak = Math.max(
          peak,
          Math.abs(getLuma(wordsA[index]) - getLuma(wordsB[index])),
        );
      }
    }
    peaks[blockIndex] = peak;
  }
  return peaks;
}

/** `fraction` ranges from 0 up to, but not including, 1. */
export function getPeakPercentile(
  peaks: Uint8Array,
  blockIndexes: number[],
  fraction: number,
): number {
  const samples = Uint8Array.from(
    sampleBlocks(blockIndexes, SAMPLE_COUNT),
    blockIndex => peaks[blockIndex],
  );
  return samples.sort()[Math.floor(fraction * samples.length)] ?? 0;
}
