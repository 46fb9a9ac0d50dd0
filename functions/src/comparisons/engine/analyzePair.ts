import type { NoiseKind } from './alignBitmaps';
import { findDifferingBlocks, type BlockGrid } from './blockGrid';
import { findConnectedComponents } from './connectedComponents';
import { createContrastReader, type ContrastReader } from './localContrast';
import { measurePeakDifferences } from './peakDifferences';

/** The input of each change detector. */
export interface PairAnalysis {
  grid: BlockGrid;
  noiseKind: NoiseKind;
  /** Even the strokes of small text are wider than a pixel. */
  isHighResolution: boolean;
  differingBlocks: number[];
  /** `differingBlocks`, grouped into connected areas. */
  differingAreas: number[][];
  /** The largest luma difference in each block. */
  peaks: Uint8Array;
  readContrast: ContrastReader;
}

export function analyzePair(
  grid: BlockGrid,
  noiseKind: NoiseKind,
  isHighResolution: boolean,
): PairAnalysis {
  const differingBlocks = findDifferingBlocks(grid);
  const gridSize = { width: grid.columnCount, height: grid.rowCount };
  return {
    grid,
    noiseKind,
    isHighResolution,
    differingBlocks,
    differingAreas: findConnectedComponents(differingBlocks, gridSize),
    peaks: measurePeakDifferences(grid, differingBlocks),
    readContrast: createContrastReader(grid),
  };
}
