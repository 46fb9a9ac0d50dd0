import type { NoiseKind } from './alignBitmaps';
import { getBlue, getGreen, getRed } from './bitmap';
import { getBlockBounds, getNeighborhood, type BlockGrid } from './blockGrid';
import type { ChannelValues, ContrastReader } from './localContrast';

/** About ΔE 2 on each axis, and above the rounding of a low-quality JPEG's flat areas. */
const BASE_TOLERANCE: ChannelValues = { luma: 3.5, blue: 5.5, red: 4.5 };
/** Fractions of the local contrast. Compression preserves mean luma but subsamples color. */
const COMPRESSION_TOLERANCE: ChannelValues = {
  luma: 0.04,
  blue: 0.16,
  red: 0.16,
};
const RESAMPLING_TOLERANCE: ChannelValues = {
  luma: 0.16,
  blue: 0.16,
  red: 0.16,
};
/** Clipping to the RGB gamut leaks an error in one channel into the others. */
const CROSS_CHANNEL_TOLERANCE = 0.015;

/** Mean of B − A per block. */
type DifferencePlanes = Record<keyof ChannelValues, Float32Array>;

function measureDifferences(
  grid: BlockGrid,
  differingBlocks: number[],
): DifferencePlanes {
  const { wordsA, wordsB, width, columnCount, rowCount } = grid;
  const planes = {
    luma: new Float32Array(columnCount * rowCount),
    blue: new Float32Array(columnCount * rowCount),
    red: new Float32Array(columnCount * rowCount),
  };
  for (const blockIndex of differingBlocks) {
    const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let y = top; y < bottom; y++) {
      for (let index = y * width + left; index < y * width + right; index++) {
        red += getRed(wordsB[index]) - getRed(wordsA[index]);
        green += getGreen(wordsB[index]) - getGreen(wordsA[index]);
        blue += getBlue(wordsB[index]) - getBlue(wordsA[index]);
      }
    }
    const pixelCount = (right - left) * (bottom - top);
    const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    planes.luma[blockIndex] = luma / pixelCount;
    planes.blue[blockIndex] = (blue - luma) / pixelCount;
    planes.red[blockIndex] = (red - luma) / pixelCount;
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
export function findColorChanges(
  grid: BlockGrid,
  differingBlocks: number[],
  readContrast: ContrastReader,
  noiseKind: NoiseKind,
): number[] {
  const planes = measureDifferences(grid, differingBlocks);
  const contrastTolerance =
    noiseKind === 'resampling' ? RESAMPLING_TOLERANCE : COMPRESSION_TOLERANCE;
  return (['luma', 'blue', 'red'] as const).flatMap(channel => {
    const plane = planes[channel];
    const baseTolerance = BASE_TOLERANCE[channel];
    return differingBlocks.filter(blockIndex => {
      if (Math.abs(plane[blockIndex]) <= baseTolerance) {
        return false;
      }
      const excess =
        getSustainedDifference(grid, plane, blockIndex) - baseTolerance;
      if (excess <= 0) {
        return false;
      }
      const contrast = readContrast(blockIndex);
      const maxContrast = Math.max(contrast.luma, contrast.blue, contrast.red);
      return (
        excess >
        contrastTolerance[channel] * contrast[channel] +
          CROSS_CHANNEL_TOLERANCE * maxContrast
      );
    });
  });
}
