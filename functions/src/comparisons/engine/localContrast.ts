import { getBlue, getLuma, getRed } from './bitmap';
import {
  getBlockBounds,
  getNeighborhood,
  type BlockGrid,
  type Bounds,
} from './blockGrid';

/** Luma and the two color differences B − Y and R − Y, in 8-bit levels. */
export interface ChannelValues {
  luma: number;
  blue: number;
  red: number;
}

/** Returns the contrast that both versions have around a block. */
export type ContrastReader = (blockIndex: number) => ChannelValues;

const CHANNEL_COUNT = 3;
const MAX_LEVEL = 255;

function createRangeReader(grid: BlockGrid, words: Int32Array): ContrastReader {
  const { width, columnCount, rowCount } = grid;
  const isMeasured = new Uint8Array(columnCount * rowCount);
  const minima = new Int16Array(isMeasured.length * CHANNEL_COUNT);
  const maxima = new Int16Array(isMeasured.length * CHANNEL_COUNT);

  function measureBlock(blockIndex: number): void {
    const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
    const min = { luma: MAX_LEVEL, blue: MAX_LEVEL, red: MAX_LEVEL };
    const max = { luma: 0, blue: -MAX_LEVEL, red: -MAX_LEVEL };
    let previousWord = ~words[top * width + left];
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const word = words[y * width + x];
        if (word === previousWord) {
          continue;
        }
        previousWord = word;
        const luma = getLuma(word);
        const blue = getBlue(word) - luma;
        const red = getRed(word) - luma;
        min.luma = Math.min(min.luma, luma);
        max.luma = Math.max(max.luma, luma);
        min.blue = Math.min(min.blue, blue);
        max.blue = Math.max(max.blue, blue);
        min.red = Math.min(min.red, red);
        max.red = Math.max(max.red, red);
      }
    }
    const offset = blockIndex * CHANNEL_COUNT;
    minima[offset] = min.luma;
    minima[offset + 1] = min.blue;
    minima[offset + 2] = min.red;
    maxima[offset] = max.luma;
    maxima[offset + 1] = max.blue;
    maxima[offset + 2] = max.red;
    isMeasured[blockIndex] = 1;
  }

  function getRange(
    { left, top, right, bottom }: Bounds,
    channelIndex: number,
  ): number {
    let min = MAX_LEVEL;
    let max = -MAX_LEVEL;
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        const blockIndex = row * columnCount + column;
        if (isMeasured[blockIndex] === 0) {
          measureBlock(blockIndex);
        }
        min = Math.min(min, minima[blockIndex * CHANNEL_COUNT + channelIndex]);
        max = Math.max(max, maxima[blockIndex * CHANNEL_COUNT + channelIndex]);
      }
    }
    return max - min;
  }

  return blockIndex => {
    const blocks = getNeighborhood(grid, blockIndex);
    return {
      luma: getRange(blocks, 0),
      blue: getRange(blocks, 1),
      red: getRange(blocks, 2),
    };
  };
}

/**
 * Compression and resampling errors grow with local contrast, so tolerances do
 * too. The lower contrast of the two versions counts, because an edit must not
 * raise its own tolerance.
 */
export function createContrastReader(grid: BlockGrid): ContrastReader {
  const readRangeA = createRangeReader(grid, grid.wordsA);
  const readRangeB = createRangeReader(grid, grid.wordsB);
  return blockIndex => {
    const rangeA = readRangeA(blockIndex);
    const rangeB = readRangeB(blockIndex);
    return {
      luma: Math.min(rangeA.luma, rangeB.luma),
      blue: Math.min(rangeA.blue, rangeB.blue),
      red: Math.min(rangeA.red, rangeB.red),
    };
  };
}
