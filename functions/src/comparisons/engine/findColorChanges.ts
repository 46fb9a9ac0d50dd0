import { mapValues } from 'es-toolkit';
import type { PairAnalysis } from './analyzePair';
import { getBlockBounds, getNeighborhood, type BlockGrid } from './blockGrid';
import { CHANNEL_WEIGHTS, type Channel } from './localContrast';
import { pixelReaders } from './pixelReaders';

const { getRed, getGreen, getBlue } = pixelReaders;

const CHANNELS = Object.keys(CHANNEL_WEIGHTS) as Channel[];
/** In levels: about ΔE 2, and above the rounding of a low-quality JPEG's flat areas. */
const BASE_TOLERANCE = { luma: 3.5, blueDifference: 5.5, redDifference: 4.5 };
/** As a fraction of the local contrast. */
const CONTRAST_TOLERANCE = 0.16;
/** Compression preserves mean luma, although it subsamples color. */
const STATIONARY_LUMA_TOLERANCE = 0.04;
/** Clipping to the RGB gamut leaks an error in one channel into the others. */
const CROSS_CHANNEL_TOLERANCE = 0.015;

/** Mean of B − A per block. */
function measureDifferences(
  grid: BlockGrid,
  differingBlocks: number[],
): Record<Channel, Float32Array> {
  const { wordsA, wordsB, width, columnCount, rowCount } = grid;
  const planes = mapValues(
    CHANNEL_WEIGHTS,
    () => new Float32Array(columnCount * rowCount),
  );
  for (const blockIndex of differingBlocks) {
    const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const wordA = wordsA[y * width + x];
        const wordB = wordsB[y * width + x];
        red += getRed(wordB) - getRed(wordA);
        green += getGreen(wordB) - getGreen(wordA);
        blue += getBlue(wordB) - getBlue(wordA);
      }
    }
    const pixelCount = (right - left) * (bottom - top);
    const weights = CHANNEL_WEIGHTS.luma;
    const luma =
      (weights.red * red + weights.green * green + weights.blue * blue) / 256;
    planes.luma[blockIndex] = luma / pixelCount;
    planes.blueDifference[blockIndex] = (blue - luma) / pixelCount;
    planes.redDifference[blockIndex] = (red - luma) / pixelCount;
  }
  return planes;
}

/** The smaller of the block's own difference and its neighborhood's mean, in which noise cancels. */
function getSustainedDifference(
  grid: BlockGrid,
  plane: Float32Array,
  blockIndex: number,
): number {
  const { left, top, right, bottom } = getNeighborhood(grid, blockIndex);
  let sum = 0;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      sum += plane[row * grid.columnCount + column];
    }
  }
  const mean = sum / ((right - left) * (bottom - top));
  return Math.min(Math.abs(mean), Math.abs(plane[blockIndex]));
}

/** Finds blocks whose mean color changed: a drifted brand color, a pale tint, recolored text. */
export function findColorChanges({
  grid,
  differingBlocks,
  readContrast,
  noiseKind,
}: PairAnalysis): number[] {
  const planes = measureDifferences(grid, differingBlocks);
  return CHANNELS.flatMap(channel => {
    const plane = planes[channel];
    const baseTolerance = BASE_TOLERANCE[channel];
    const contrastTolerance =
      channel === 'luma' && noiseKind !== 'resampling'
        ? STATIONARY_LUMA_TOLERANCE
        : CONTRAST_TOLERANCE;
    return differingBlocks.filter(blockIndex => {
      if (Math.abs(plane[blockIndex]) <= baseTolerance) {
        return false;
      }
      const difference = getSustainedDifference(grid, plane, blockIndex);
      if (difference <= baseTolerance) {
        return false;
      }
      const excess =
        difference -
        baseTolerance -
        contrastTolerance * readContrast(blockIndex, channel);
      return CHANNELS.every(
        other =>
          excess > CROSS_CHANNEL_TOLERANCE * readContrast(blockIndex, other),
      );
    });
  });
}
