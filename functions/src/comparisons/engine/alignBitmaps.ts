import { mean } from 'es-toolkit';
import type { Point } from '../../../../core/geometry/types';
import type { Bitmap } from './bitmap';
import { estimateOffset } from './estimateOffset';
import { measurePatchError, selectPatches } from './patches';

const MAX_MATCH_ERROR = 0.15;
const MIN_MATCHED_FRACTION = 0.5;
/** When more patches than this stayed, elements moved and the page did not. */
const MAX_STATIONARY_FRACTION = 0.03;
const MIN_UNCHANGED_FRACTION = 0.3;
const MAX_COMPRESSION_ERROR = 0.015;
const NEIGHBOR_STEPS = [0, -1, 1];

/** How unchanged artwork differs between the versions: not at all, in level only, or in edge position too. */
export type NoiseKind = 'none' | 'compression' | 'resampling';

export interface Alignment {
  /** Position of A's origin in B, in pixels. */
  offset: Point;
  /** Mean patch error: 0 for identical artwork, up to 1 for unrelated artwork. */
  meanError: number;
  noiseKind: NoiseKind;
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

function classifyNoise(errors: number[]): NoiseKind {
  if (getFraction(errors, error => error === 0) >= MIN_UNCHANGED_FRACTION) {
    return 'none';
  }
  const registeredFraction = getFraction(
    errors,
    error => error <= MAX_COMPRESSION_ERROR,
  );
  return registeredFraction >= MIN_UNCHANGED_FRACTION
    ? 'compression'
    : 'resampling';
}

/** Centers A on B, unless another offset explains the whole page better. */
export function alignBitmaps(bitmapA: Bitmap, bitmapB: Bitmap): Alignment {
  const centerOffset = {
    x: (bitmapB.width - bitmapA.width) >> 1,
    y: (bitmapB.height - bitmapA.height) >> 1,
  };
  const patches = selectPatches(bitmapA);
  if (patches.length === 0) {
    return { offset: centerOffset, meanError: 0, noiseKind: 'resampling' };
  }

  function evaluateOffset(offset: Point): Candidate {
    const errors = patches.map(patch =>
      measurePatchError(bitmapA, bitmapB, patch, offset),
    );
    return { offset, errors, meanError: mean(errors) };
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
      noiseKind: 'resampling',
    };
  }
  return {
    offset: centerOffset,
    meanError: centered.meanError,
    noiseKind: classifyNoise(centered.errors),
  };
}
