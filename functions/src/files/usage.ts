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
import type { Version } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import type { ApiServices } from '../services';

export interface UsageDelta {
  storageBytes: number;
  activeFileCount: number;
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
