import { mapValues } from 'es-toolkit';
import { getBlockBounds, getNeighborhood, type BlockGrid } from './blockGrid';
import { pixelReaders } from './pixelReaders';

const { getRed, getGreen, getBlue } = pixelReaders;

/** RGB weights, in 256ths, of luma and the color differences B − Y and R − Y. */
export const CHANNEL_WEIGHTS = {
  luma: { red: 77, green: 150, blue: 29 },
  blueDifference: { red: -77, green: -150, blue: 227 },
  redDifference: { red: 179, green: -150, blue: -29 },
};

export type Channel = keyof typeof CHANNEL_WEIGHTS;

/** Returns the range of levels that both versions have around a block. */
export type ContrastReader = (blockIndex: number, channel: Channel) => number;

const MAX_LEVEL = 255;

/** The extreme levels of one channel of one bitmap, measured per block on first use. */
class LevelRanges {
  private readonly isMeasured: Uint8Array;
  private readonly minima: Int16Array;
  private readonly maxima: Int16Array;

  constructor(
    private readonly grid: BlockGrid,
    private readonly words: Int32Array,
    private readonly channel: Channel,
  ) {
    const blockCount = grid.columnCount * grid.rowCount;
    this.isMeasured = new Uint8Array(blockCount);
    this.minima = new Int16Array(blockCount);
    this.maxima = new Int16Array(blockCount);
  }

  getRangeAround(centerIndex: number): number {
    const { left, top, right, bottom } = getNeighborhood(
      this.grid,
      centerIndex,
    );
    let min = MAX_LEVEL;
    let max = -MAX_LEVEL;
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        const blockIndex = row * this.grid.columnCount + column;
        if (this.isMeasured[blockIndex] === 0) {
          this.measureBlock(blockIndex);
        }
        min = Math.min(min, this.minima[blockIndex]);
        max = Math.max(max, this.maxima[blockIndex]);
      }
    }
    return max - min;
  }

  private measureBlock(blockIndex: number): void {
    const { grid, words } = this;
    const { red, green, blue } = CHANNEL_WEIGHTS[this.channel];
    const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
    let min = MAX_LEVEL;
    let max = -MAX_LEVEL;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const word = words[y * grid.width + x];
        const level =
          (red * getRed(word) +
            green * getGreen(word) +
            blue * getBlue(word)) >>
          8;
        min = Math.min(min, level);
        max = Math.max(max, level);
      }
    }
    this.minima[blockIndex] = min;
    this.maxima[blockIndex] = max;
    this.isMeasured[blockIndex] = 1;
  }
}

/**
 * Compression and resampling errors grow with local contrast, so tolerances do
 * too. The lower contrast of the two versions counts, because an edit must not
 * raise its own tolerance.
 */
export function createContrastReader(grid: BlockGrid): ContrastReader {
  const [rangesA, rangesB] = [grid.wordsA, grid.wordsB].map(words =>
    mapValues(
      CHANNEL_WEIGHTS,
      (_weights, channel) => new LevelRanges(grid, words, channel),
    ),
  );
  return (blockIndex, channel) =>
    Math.min(
      rangesA[channel].getRangeAround(blockIndex),
      rangesB[channel].getRangeAround(blockIndex),
    );
}
