import type { Point } from '../../../../core/geometry/types';
import type { Bitmap } from './bitmap';
import { estimateOffset } from './estimateOffset';
import { measurePatchError, selectPatches } from './patches';

const MAX_MATCH_ERROR = 0.15;
const MIN_MATCHED_FRACTION = 0.5;
/** When more patches than this stayed, elements moved and the page did not. */
const MAX_STATIONARY_FRACTION = 0.03;
const MIN_IDENTICAL_FRACTION = 0.3;
const NEIGHBOR_STEPS = [0, -1, 1];

export interface Alignment {
  /** Position of A's origin in B, in pixels. */
  offset: Point;
  /** Mean patch error: 0 for identical artwork, up to 1 for unrelated artwork. */
  meanError: number;
  /** Unchanged artwork is pixel-identical, so the pair has no page-wide noise. */
  isExact: boolean;
}

interface Candidate {
  offset: Point;
  errors: number[];
  meanError: number;
}

function getFraction(
  errors: number[],
  predicate: (error: number, index: number) => boolean,
): number {
  return errors.filter(predicate).length / errors.length;
}

function isWholePageShift(centered: Candidate, shifted: Candidate): boolean {
  const matchedFraction = getFraction(
    shifted.errors,
    error => error <= MAX_MATCH_ERROR,
  );
  const stationaryFraction = getFraction(
    shifted.errors,
    (error, index) =>
      error > MAX_MATCH_ERROR &&
      error < 1 &&
      centered.errors[index] < MAX_MATCH_ERROR / 4,
  );
  return (
    shifted.meanError < centered.meanError &&
    matchedFraction >= MIN_MATCHED_FRACTION &&
    stationaryFraction <= MAX_STATIONARY_FRACTION
  );
}

/** Centers A on B, unless another offset explains the whole page better. */
export function alignBitmaps(bitmapA: Bitmap, bitmapB: Bitmap): Alignment {
  const centerOffset = {
    x: (bitmapB.width - bitmapA.width) >> 1,
    y: (bitmapB.height - bitmapA.height) >> 1,
  };
  const patches = selectPatches(bitmapA);
  if (patches.length === 0) {
    return { offset: centerOffset, meanError: 0, isExact: false };
  }

  function evaluateOffset(offset: Point): Candidate {
    const errors = patches.map(patch =>
      measurePatchError(bitmapA, bitmapB, patch, offset),
    );
    const errorSum = errors.reduce((sum, error) => sum + error);
    return { offset, errors, meanError: errorSum / errors.length };
  }

  function findBestShift(): Candidate {
    const { x, y } = estimateOffset(bitmapA, bitmapB);
    return NEIGHBOR_STEPS.flatMap(stepY =>
      NEIGHBOR_STEPS.map(stepX =>
        evaluateOffset({ x: x + stepX, y: y + stepY }),
      ),
    ).reduce((best, next) => (next.meanError < best.meanError ? next : best));
  }

  const centered = evaluateOffset(centerOffset);
  const shifted = centered.meanError > 0 ? findBestShift() : centered;
  if (isWholePageShift(centered, shifted)) {
    return {
      offset: shifted.offset,
      meanError: shifted.meanError,
      isExact: false,
    };
  }
  const identicalFraction = getFraction(centered.errors, error => error === 0);
  return {
    offset: centerOffset,
    meanError: centered.meanError,
    isExact: identicalFraction >= MIN_IDENTICAL_FRACTION,
  };
}
