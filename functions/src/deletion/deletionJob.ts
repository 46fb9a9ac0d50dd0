import type { Transaction } from 'firebase-admin/firestore';
import { HOUR_MS, MINUTE_MS } from '../../../core/limits';
import type { EpochMillis } from '../../../core/records/base';
import { getCollection } from '../database/collections';
import type { BaseServices } from '../services';

/**
 * Outlasts everything that can still write after the first pass: a running
 * function (minutes), an upload URL and a custom token (one hour each).
 */
export const FINAL_PASS_DELAY_MS = HOUR_MS + 10 * MINUTE_MS;

export type DeletionTarget =
  | { type: 'account'; ownerId: string }
  | { type: 'file'; ownerId: string; fileId: string }
  | { type: 'objects'; prefixes: string[] };

/**
 * Runs when created, and again from the sweep after `finalPassAt`. It has no
 * top-level `ownerId` or `fileId`, so no job deletes itself or another job.
 */
export interface DeletionJob {
  target: DeletionTarget;
  finalPassAt: EpochMillis;
}

export function enqueueDeletion(
  { firestore, getCurrentTime }: BaseServices,
  transaction: Transaction,
  target: DeletionTarget,
): void {
  transaction.create(getCollection(firestore, 'deletionJobs').doc(), {
    target,
    finalPassAt: getCurrentTime() + FINAL_PASS_DELAY_MS,
  });
}
