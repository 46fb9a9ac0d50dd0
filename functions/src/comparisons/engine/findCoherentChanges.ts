import type { PairAnalysis } from './analyzePair';
import { getBlockBounds, sampleBlocks, type BlockGrid } from './blockGrid';
import { isSubpixelMove } from './isSubpixelMove';
import { pixelReaders } from './pixelReaders';

const { getBlue, getGreen, getRed } = pixelReaders;

/** Net difference over absolute difference: near 0 for noise or movement, 1 for added ink. */
const MIN_COHERENCE = 0.8;
/** Summed over the RGB channels, per differing pixel. */
const MIN_MEAN_DIFFERENCE = 9;
const MIN_TOTAL_DIFFERENCE = 300;
const SAMPLE_COUNT = 1000;

interface DifferenceSummary {
  netDifference: number;
  absoluteDifference: number;
  pixelCount: number;
}

function summarizeDifferences(
  grid: BlockGrid,
  blockIndexes: number[],
): DifferenceSummary {
  const { wordsA, wordsB, width } = grid;
  const net = { red: 0, green: 0, blue: 0 };
  let absoluteDifference = 0;
  let pixelCount = 0;
  for (const blockIndex of blockIndexes) {
    const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const wordA = wordsA[y * width + x];
        const wordB = wordsB[y * width + x];
        if (wordA === wordB) {
          continue;
        }
        const red = getRed(wordB) - getRed(wordA);
        const green = getGreen(wordB) - getGreen(wordA);
        const blue = getBlue(wordB) - getBlue(wordA);
        net.red += red;
        net.green += green;
        net.blue += blue;
        absoluteDifference += Math.abs(red) + Math.abs(green) + Math.abs(blue);
        pixelCount++;
      }
    }
  }
  return {
    netDifference: Math.abs(net.red) + Math.abs(net.green) + Math.abs(net.blue),
    absoluteDifference,
    pixelCount,
  };
}

function isCoherentChange(grid: BlockGrid, blockIndexes: number[]): boolean {
  const { netDifference, absoluteDifference, pixelCount } =
    summarizeDifferences(grid, blockIndexes);
  return (
    netDifference >= MIN_TOTAL_DIFFERENCE &&
    netDifference >= MIN_MEAN_DIFFERENCE * pixelCount &&
    netDifference >= MIN_COHERENCE * absoluteDifference &&
    !isSubpixelMove(grid, blockIndexes)
  );
}

/**
 * Finds edits below the noise tolerances, such as a heavier rule or slightly
 * recolored small text, by their differences all having the same sign. Noise
 * can do that locally, so a noisy pair is tested only as a whole.
 */
export function findCoherentChanges({
  grid,
  noiseKind,
  differingBlocks,
  differingAreas,
}: PairAnalysis): number[] {
  const areas = noiseKind === 'none' ? differingAreas : [differingBlocks];
  return areas
    .filter(area => isCoherentChange(grid, sampleBlocks(area, SAMPLE_COUNT)))
    .flat();
}
