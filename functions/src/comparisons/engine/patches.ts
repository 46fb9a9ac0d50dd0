import type { Point } from '../../../../core/geometry/types';
import type { Bitmap } from './bitmap';
import { pixelReaders } from './pixelReaders';

const { getLuma } = pixelReaders;

const PATCH_RADIUS = 6;
const PATCH_AREA = (2 * PATCH_RADIUS) ** 2;
const TILES_PER_EDGE = 24;
const SAMPLES_PER_TILE_EDGE = 16;
const EDGE_SPAN = 3;
const MIN_CONTRAST = 12;

/** A small square centered on an edge in the artwork. */
export interface Patch extends Point {
  contrast: number;
}

function findStrongestEdge(
  { words, width, height }: Bitmap,
  origin: Point,
  tileSize: number,
): Patch {
  const stride = Math.ceil(tileSize / SAMPLES_PER_TILE_EDGE);
  const right = Math.min(origin.x + tileSize, width - PATCH_RADIUS);
  const bottom = Math.min(origin.y + tileSize, height - PATCH_RADIUS);
  const diagonalStep = EDGE_SPAN * (width + 1);
  let strongest = { x: origin.x, y: origin.y, contrast: 0 };
  for (let y = origin.y; y < bottom; y += stride) {
    for (let x = origin.x; x < right; x += stride) {
      const index = y * width + x;
      const contrast = Math.abs(
        getLuma(words[index - diagonalStep]) -
          getLuma(words[index + diagonalStep]),
      );
      if (contrast > strongest.contrast) {
        strongest = { x, y, contrast };
      }
    }
  }
  return strongest;
}

/** Selects at most one patch per tile, so that every part of the page has equal weight. */
export function selectPatches(bitmap: Bitmap): Patch[] {
  const { width, height } = bitmap;
  const tileSize = Math.ceil(Math.max(width, height) / TILES_PER_EDGE);
  const patches: Patch[] = [];
  for (let y = PATCH_RADIUS; y < height; y += tileSize) {
    for (let x = PATCH_RADIUS; x < width; x += tileSize) {
      patches.push(findStrongestEdge(bitmap, { x, y }, tileSize));
    }
  }
  return patches.filter(patch => patch.contrast >= MIN_CONTRAST);
}

/** Mean luma error between a patch of A and B at `offset`, from 0 to 1 of the patch's contrast. */
export function measurePatchError(
  bitmapA: Bitmap,
  bitmapB: Bitmap,
  patch: Patch,
  offset: Point,
): number {
  const centerX = patch.x + offset.x;
  const centerY = patch.y + offset.y;
  const edgeDistance = Math.min(
    centerX,
    centerY,
    bitmapB.width - centerX,
    bitmapB.height - centerY,
  );
  if (edgeDistance < PATCH_RADIUS) {
    return 1;
  }
  let errorSum = 0;
  for (let deltaY = -PATCH_RADIUS; deltaY < PATCH_RADIUS; deltaY++) {
    const indexA = (patch.y + deltaY) * bitmapA.width + patch.x;
    const indexB = (centerY + deltaY) * bitmapB.width + centerX;
    for (let deltaX = -PATCH_RADIUS; deltaX < PATCH_RADIUS; deltaX++) {
      errorSum += Math.abs(
        getLuma(bitmapA.words[indexA + deltaX]) -
          getLuma(bitmapB.words[indexB + deltaX]),
      );
    }
  }
  return Math.min(1, errorSum / PATCH_AREA / patch.contrast);
}
