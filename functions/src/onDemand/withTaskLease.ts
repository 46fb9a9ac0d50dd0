import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../core/limits';
import type { EpochMillis } from '../../../core/records/base';
import { getCollection } from '../database/collections';
import { deriveId } from '../database/ids';
import type { BaseServices } from '../services';

const LEASE_TTL_MS = MINUTE_MS;
const POLL_INTERVAL_MS = 200;

const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export interface TaskLease {
  ownerId: string;
  expiresAt: EpochMillis;
}

export interface LeaseSubject {
  ownerId: string;
  keyParts: (string | number)[];
}

async function tryAcquireLease(
  reference: DocumentReference<TaskLease, TaskLease>,
  ownerId: string,
  now: EpochMillis,
): Promise<boolean> {
  const snapshot = await reference.get();
  if ((snapshot.data()?.expiresAt ?? 0) > now) {
    return false;
  }
  const lease = { ownerId, expiresAt: now + LEASE_TTL_MS };
  try {
    await (snapshot.exists
      ? reference.update(lease, { lastUpdateTime: snapshot.updateTime })
      : reference.create(lease));
    return true;
  } catch (error) {
    if (CONFLICT_STATUSES.includes((error as { code?: unknown }).code)) {
      return false;
    }
    throw error;
  }
}

/**
 * Serializes work with the same key across instances. `runExclusively` must
 * first check what the previous holder has already done.
 */
export async function withTaskLease(
  { firestore, getCurrentTime }: BaseServices,
  { ownerId, keyParts }: LeaseSubject,
  runExclusively: () => Promise<void>,
): Promise<void> {
  const reference = getCollection(firestore, 'taskLeases').doc(
    deriveId(...keyParts),
  );
  while (!(await tryAcquireLease(reference, ownerId, getCurrentTime()))) {
    await sleep(POLL_INTERVAL_MS);
  }
  try {
    await runExclusively();
  } finally {
    await reference.delete();
  }
}
