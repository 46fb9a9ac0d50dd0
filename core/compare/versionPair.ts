import { maxBy, minBy } from 'es-toolkit';
import type { ReviewVersion } from '../records/review';

export type ComparedVersion = Pick<
  ReviewVersion,
  'id' | 'number' | 'pageCount'
>;

export interface VersionPair<
  Version extends ComparedVersion = ComparedVersion,
> {
  versionA: Version;
  versionB: Version;
}

export type PairSide = keyof VersionPair;

/** Pairs `version` with the one before it; null for the first version. */
export function findPreviousPair<Version extends ComparedVersion>(
  versions: readonly Version[],
  version: Version,
): VersionPair<Version> | null {
  const earlierVersions = versions.filter(
    ({ number }) => number < version.number,
  );
  const versionA = maxBy(earlierVersions, ({ number }) => number);
  return versionA ? { versionA, versionB: version } : null;
}

/** Pairs `version` with the one before it, or the first version with the second. */
export function findDefaultPair<Version extends ComparedVersion>(
  versions: readonly Version[],
  version: Version,
): VersionPair<Version> | null {
  const laterVersions = versions.filter(
    ({ number }) => number > version.number,
  );
  const nextVersion = minBy(laterVersions, ({ number }) => number);
  return (
    findPreviousPair(versions, version) ??
    findPreviousPair(versions, nextVersion ?? version)
  );
}

/** Choosing the version of the other side swaps the two, so they always differ. */
export function selectVersion<Version extends ComparedVersion>(
  pair: VersionPair<Version>,
  side: PairSide,
  version: Version,
): VersionPair<Version> {
  const nextPair = { ...pair, [side]: version };
  return nextPair.versionA.id === nextPair.versionB.id
    ? { versionA: pair.versionB, versionB: pair.versionA }
    : nextPair;
}

export function getPairPageCount({ versionA, versionB }: VersionPair): number {
  return Math.max(versionA.pageCount, versionB.pageCount);
}

/** B's pages, followed by the pages that only A has. */
export function mergePages<Page>(
  pagesA: readonly Page[],
  pagesB: readonly Page[],
): Page[] {
  return [...pagesB, ...pagesA.slice(pagesB.length)];
}
