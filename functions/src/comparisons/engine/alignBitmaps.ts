import { mean } from 'es-toolkit';
import type { Point } from '../../../../core/geometry/types';
import type { Bitmap } from './bitmap';
import { estimateOffsets } from './estimateOffsets';
import { measurePatchError, selectPatches } from './patches';

export const MAX_MATCH_ERROR = 0.15;
const MIN_MATCHED_FRACTION = 0.5;
/** When more patches than this stayed, elements moved and the page did not. */
const MAX_STATIONARY_FRACTION = 0.03;
const MIN_UNCHANGED_FRACTION = 0.3;
const MIN_FRACTION_TO_SKIP_SEARCH = 0.85;
const MAX_COMPRESSION_ERROR = 0.015;
const NEIGHBOR_STEPS = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];
const REFINED_ESTIMATE_COUNT = 2;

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

/** The sort is stable, so the earlier candidate wins a tie. */
function rankCandidates(candidates: Candidate[]): Candidate[] {
  return candidates.toSorted(
    (first, second) => first.meanError - second.meanError,
  );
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

  /** Hill climbing, one pixel at a time. */
  function refineCandidate(candidate: Candidate): Candidate {
    const { x, y } = candidate.offset;
    const neighbors = NEIGHBOR_STEPS.map(step =>
      evaluateOffset({ x: x + step.x, y: y + step.y }),
    );
    const [best] = rankCandidates([candidate, ...neighbors]);
    return best === candidate ? candidate : refineCandidate(best);
  }

  const centered = evaluateOffset(centerOffset);
  const centeredAlignment = {
    offset: centerOffset,
    meanError: centered.meanError,
    noiseKind: classifyNoise(centered.errors),
  };
  if (
    getFraction(centered.errors, error => error === 0) >=
    MIN_FRACTION_TO_SKIP_SEARCH
  ) {
    return centeredAlignment;
  }
  const estimates = rankCandidates(
    estimateOffsets(bitmapA, bitmapB).map(evaluateOffset),
  );
  const [shifted] = rankCandidates(
    [centered, ...estimates.slice(0, REFINED_ESTIMATE_COUNT)].map(
      refineCandidate,
    ),
  );
  if (isWholePageShift(centered, shifted)) {
    return {
      offset: shifted.offset,
      meanError: shifted.meanError,
      noiseKind: 'resampling',
    };
  }
  return centeredAlignment;
}
