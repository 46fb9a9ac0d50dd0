import type { DecisionStatus, Version } from '../records/proofs';

export type VerificationOutcome =
  DecisionStatus | 'approved-superseded' | 'no-match';

export interface Verification {
  outcome: VerificationOutcome;
  /** Newest first. The same bytes can be uploaded as several versions; the newest decides. */
  matches: Version[];
}

export function verifyDigest(
  sha256: string,
  versions: readonly Version[],
): Verification {
  const readyVersions = versions
    .filter(version => version.renderState === 'ready')
    .sort((a, b) => b.number - a.number);
  const matches = readyVersions.filter(version => version.sha256 === sha256);
  const newestMatch = matches.at(0);
  if (!newestMatch) {
    return { outcome: 'no-match', matches };
  }
  if (newestMatch.decision === 'approved' && newestMatch !== readyVersions[0]) {
    return { outcome: 'approved-superseded', matches };
  }
  return { outcome: newestMatch.decision, matches };
}
