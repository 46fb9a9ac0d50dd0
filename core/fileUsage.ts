import type { QuotaRequest } from './quota';
import type { ProofFile } from './records/proofs';

/** The file's share of `activeFileCount`: 0 when archived or when its only version failed. */
export function getActiveCount(file: ProofFile): 0 | 1 {
  const hasCountedVersion =
    file.latestVersionId !== null || file.status === 'processing';
  return file.state === 'active' && hasCountedVersion ? 1 : 0;
}

/** The quota needed to process `sizeBytes` after `readyVersionCount` ready versions. */
export function getVersionQuotaRequest(
  readyVersionCount: number,
  sizeBytes: number,
): QuotaRequest {
  return readyVersionCount === 0
    ? { action: 'create-file', sizeBytes }
    : { action: 'add-version', sizeBytes, versionCount: readyVersionCount };
}
