import type { BitmapPair } from './bitmap';

const BLOCK_SIZE = 8;

/** A bitmap pair divided into square blocks, indexed in row-major order. */
export interface BlockGrid extends BitmapPair {
  columnCount: number;
  rowCount: number;
}

/** Pixel bounds; `right` and `bottom` are exclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function createBlockGrid({
  wordsA,
  wordsB,
  width,
  height,
}: BitmapPair): BlockGrid {
  const columnCount = Math.ceil(width / BLOCK_SIZE);
  const rowCount = Math.ceil(height / BLOCK_SIZE);
  return { wordsA, wordsB, width, height, columnCount, rowCount };
}

export function getBlockBounds(grid: BlockGrid, blockIndex: number): Bounds {
  const left = (blockIndex % grid.columnCount) * BLOCK_SIZE;
  const top = Math.floor(blockIndex / grid.columnCount) * BLOCK_SIZE;
  return {
    left,
    top,
    right: Math.min(left + BLOCK_SIZE, grid.width),
    bottom: Math.min(top + BLOCK_SIZE, grid.height),
  };
}

/** The block and its up to eight neighbors, as bounds in block coordinates. */
export function getNeighborhood(
  { columnCount, rowCount }: BlockGrid,
  blockIndex: number,
): Bounds {
  const column = blockIndex % columnCount;
  const row = Math.floor(blockIndex / columnCount);
  return {
    left: Math.max(column - 1, 0),
    top: Math.max(row - 1, 0),
    right: Math.min(column + 2, columnCount),
    bottom: Math.min(row + 2, rowCount),
  };
}

function getRowBytes(words: Int32Array, y: number, width: number): Buffer {
  const byteLength = width * words.BYTES_PER_ELEMENT;
  return Buffer.from(
    words.buffer,
    words.byteOffset + y * byteLength,
    byteLength,
  );
}

/** Indexes of the cells that are set to 1. */
export function listSetIndexes(flags: Uint8Array): number[] {
  const bytes = Buffer.from(flags.buffer, flags.byteOffset, flags.length);
  const indexes: number[] = [];
  for (
    let index = bytes.indexOf(1);
    index >= 0;
    index = bytes.indexOf(1, index)
  ) {
    while (flags[index] === 1) {
      indexes.push(index++);
    }
  }
  return indexes;
}

/** Lists the blocks that are not byte-identical. Every later step visits only these. */
export function findDifferingBlocks(grid: BlockGrid): number[] {
  const { wordsA, wordsB, width, height, columnCount, rowCount } = grid;
  const flags = new Uint8Array(columnCount * rowCount);
  for (let y = 0; y < height; y++) {
    if (getRowBytes(wordsA, y, width).equals(getRowBytes(wordsB, y, width))) {
      continue;
    }
    const rowEnd = (y + 1) * width;
    let blockIndex = Math.floor(y / BLOCK_SIZE) * columnCount;
    for (
      let start = y * width;
      start < rowEnd;
      start += BLOCK_SIZE, blockIndex++
    ) {
      if (flags[blockIndex] === 0) {
        const end = Math.min(start + BLOCK_SIZE, rowEnd);
        let differingBits = 0;
        for (let index = start; index < end; index++) {
          differingBits |= wordsA[index] ^ wordsB[index];
        }
        flags[blockIndex] = differingBits === 0 ? 0 : 1;
      }
    }
  }
  return listSetIndexes(flags);
}

/** Selects at most `sampleCount` evenly spaced blocks. */
export function sampleBlocks(
  blockIndexes: number[],
  sampleCount: number,
): number[] {
  const stride = Math.ceil(blockIndexes.length / sampleCount);
  return blockIndexes.filter(
    (_blockIndex, position) => position % stride === 0,
  );
}
