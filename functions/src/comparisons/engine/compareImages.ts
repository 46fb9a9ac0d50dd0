import type { Point, Rect } from '../../../../core/geometry/types';
import type { ChangeRegion } from '../../../../core/records/comparisons';
import type { RgbaImage } from '../../rendering/types';
import { alignBitmaps, MAX_MATCH_ERROR } from './alignBitmaps';
import { analyzePair, type PairAnalysis } from './analyzePair';
import { createBitmap, extendBitmap, type Bitmap } from './bitmap';
import { createBlockGrid, listSetIndexes, type BlockGrid } from './blockGrid';
import { createChangeMask, type ChangeMask } from './changeMask';
import { findCoherentChanges } from './findCoherentChanges';
import { findColorChanges } from './findColorChanges';
import { findPeakChanges } from './findPeakChanges';
import { findRegions } from './findRegions';
import { findShapeChanges } from './findShapeChanges';

type ComparisonOptions = Pick<PairAnalysis, 'isHighResolution'>;

export interface ImageDifference {
  /** Position of A's origin in B, in pixels. */
  offset: Point;
  /** False when the images have little artwork in common. */
  isRelated: boolean;
  mask: ChangeMask;
  changedRatio: number;
  regions: ChangeRegion[];
}

/** The grid spans both pages, so that artwork present in only one of them is compared too. */
function overlayBitmaps(
  bitmapA: Bitmap,
  bitmapB: Bitmap,
  offset: Point,
): { grid: BlockGrid; pageB: Rect } {
  const x = Math.min(0, offset.x);
  const y = Math.min(0, offset.y);
  const w = Math.max(bitmapB.width, offset.x + bitmapA.width) - x;
  const h = Math.max(bitmapB.height, offset.y + bitmapA.height) - y;
  const grid = createBlockGrid({
    wordsA: extendBitmap(bitmapA, { x: x - offset.x, y: y - offset.y, w, h }),
    wordsB: extendBitmap(bitmapB, { x, y, w, h }),
    width: w,
    height: h,
  });
  return { grid, pageB: { x: -x, y: -y, w: bitmapB.width, h: bitmapB.height } };
}

function findChangedBlocks(analysis: PairAnalysis): Set<number> {
  return new Set([
    ...findShapeChanges(analysis),
    ...findColorChanges(analysis),
    ...findCoherentChanges(analysis),
    ...findPeakChanges(analysis),
  ]);
}

/** Compares two opaque images whose artwork is at the same scale. Their sizes may differ. */
export function compareImages(
  imageA: RgbaImage,
  imageB: RgbaImage,
  { isHighResolution }: ComparisonOptions = { isHighResolution: false },
): ImageDifference {
  const bitmapA = createBitmap(imageA);
  const bitmapB = createBitmap(imageB);
  const { offset, meanError, noiseKind } = alignBitmaps(bitmapA, bitmapB);
  const { grid, pageB } = overlayBitmaps(bitmapA, bitmapB, offset);
  const changedBlocks = findChangedBlocks(
    analyzePair(grid, noiseKind, isHighResolution),
  );
  const mask = createChangeMask(grid, changedBlocks, pageB);
  const changedCells = listSetIndexes(mask.cells);
  return {
    offset,
    isRelated: meanError <= MAX_MATCH_ERROR,
    mask,
    changedRatio: changedCells.length / mask.cells.length,
    regions: findRegions(changedCells, mask),
  };
}
