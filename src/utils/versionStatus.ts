import type { FileStatus, Version } from '../../core/records/proofs';

export function getVersionStatus(version: Version): FileStatus {
  return version.renderState === 'ready'
    ? version.decision
    : version.renderState;
}
