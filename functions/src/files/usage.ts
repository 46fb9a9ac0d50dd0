import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import {
  findQuotaViolation,
  type QuotaRequest,
  type QuotaUsage,
} from '../../../core/quota';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import type { ApiServices } from '../services';

export interface UsageDelta {
  storageBytes: number;
  activeFileCount: number;
}

/** The file's share of `activeFileCount`: 0 when archived or when its only version failed. */
export function getActiveCount(file: ProofFile): 0 | 1 {
  const hasCountedVersion =
    file.latestVersionId !== null || file.status === 'processing';
  return file.state === 'active' && hasCountedVersion ? 1 : 0;
}

/** The version's share of `storageBytes`. */
export function getCountedBytes(version: Version): number {
  return version.renderState === 'failed' ? 0 : version.sizeBytes;
}

export function adjustUsage(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  delta: UsageDelta,
): void {
  if (delta.storageBytes === 0 && delta.activeFileCount === 0) {
    return;
  }
  transaction.update(getCollection(firestore, 'users').doc(ownerId), {
    storageBytes: FieldValue.increment(delta.storageBytes),
    activeFileCount: FieldValue.increment(delta.activeFileCount),
  });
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

export function assertWithinQuota(
  { config, getCurrentTime }: ApiServices,
  usage: QuotaUsage,
  request: QuotaRequest,
): void {
  const violation = findQuotaViolation(
    usage,
    request,
    getCurrentTime(),
    config.fairUseBytes,
  );
  if (violation) {
    throw new AppError(
      violation,
      `${request.action} denied at storageBytes ${usage.storageBytes}, activeFileCount ${usage.activeFileCount}`,
    );
  }
}
