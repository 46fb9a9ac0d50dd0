import type { NoiseKind } from './alignBitmaps';
import { findDifferingBlocks, type BlockGrid } from './blockGrid';
import { findConnectedComponents } from './connectedComponents';
import { createContrastReader, type ContrastReader } from './localContrast';

/** The input of each change detector. */
export interface PairAnalysis {
  grid: BlockGrid;
  noiseKind: NoiseKind;
  differingBlocks: number[];
  /** `differingBlocks`, grouped into connected areas. */
  differingAreas: number[][];
  readContrast: ContrastReader;
}

export function analyzePair(
  grid: BlockGrid,
  noiseKind: NoiseKind,
): PairAnalysis {
  const differingBlocks = findDifferingBlocks(grid);
  const gridSize = { width: grid.columnCount, height: grid.rowCount };
  return {
    grid,
    noiseKind,
    differingBlocks,
    differingAreas: findConnectedComponents(differingBlocks, gridSize),
    readContrast: createContrastReader(grid),
  };
}
