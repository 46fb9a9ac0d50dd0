import { randomUUID } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import { MINUTE_MS } from '../../../core/limits';
import type { EpochMillis, FileRecord } from '../../../core/records/base';
import type { Version } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import type { FileAndVersion } from '../files/ownerRecords';
import type { BaseServices } from '../services';

/** Allows for a backlog while every rendering instance is busy. */
export const QUEUED_LEASE_MS = 30 * MINUTE_MS;
/** Longer than the rendering function's 540 s timeout. */
export const RUNNING_LEASE_MS = 10 * MINUTE_MS;

/**
 * One attempt at rendering a version. The transaction that ends the attempt
 * deletes it, so a late or repeated run finds no job and changes nothing.
 */
export interface RenderJob extends FileRecord {
  versionId: string;
  /** The run that claimed the job; null while it is queued. */
  runId: string | null;
  leaseExpiresAt: EpochMillis;
}

export interface Attempt extends FileAndVersion {
  job: RenderJob;
}

type AttemptWriter = (
  transaction: Transaction,
  attempt: Attempt,
) => void | Promise<void>;

export function enqueueRenderJob(
  { firestore, getCurrentTime }: BaseServices,
  transaction: Transaction,
  version: Version,
): void {
  const id = randomUUID();
  transaction.create(getCollection(firestore, 'renderJobs').doc(id), {
    id,
    ownerId: version.ownerId,
    fileId: version.fileId,
    versionId: version.id,
    runId: null,
    leaseExpiresAt: getCurrentTime() + QUEUED_LEASE_MS,
  });
}

/**
 * Runs `writeChanges` in a transaction while the job is still its version's
 * attempt. Returns null when the job has ended or its file or account is deleted.
 */
export function withCurrentAttempt(
  firestore: Firestore,
  jobId: string,
  writeChanges: AttemptWriter,
): Promise<Attempt | null> {
  return firestore.runTransaction(async transaction => {
    const jobs = getCollection(firestore, 'renderJobs');
    const job = (await transaction.get(jobs.doc(jobId))).data();
    if (!job) {
      return null;
    }
    const [userSnapshot, fileSnapshot, versionSnapshot] = await Promise.all([
      transaction.get(getCollection(firestore, 'users').doc(job.ownerId)),
      transaction.get(getCollection(firestore, 'files').doc(job.fileId)),
      transaction.get(getCollection(firestore, 'versions').doc(job.versionId)),
    ]);
    const file = fileSnapshot.data();
    const version = versionSnapshot.data();
    if (!userSnapshot.exists || !file || !version) {
      return null;
    }
    const attempt = { job, file, version };
    await writeChanges(transaction, attempt);
    return attempt;
  });
}

/** Like `withCurrentAttempt`, but rejects once the attempt has ended, which aborts its run. */
export async function updateCurrentAttempt(
  firestore: Firestore,
  jobId: string,
  writeChanges: AttemptWriter,
): Promise<void> {
  if (!(await withCurrentAttempt(firestore, jobId, writeChanges))) {
    throw new AppError('not-found', `Render job ${jobId} is no longer current`);
  }
}

/** Returns null for every delivery of the trigger but the first. */
export async function claimRenderJob(
  { firestore, getCurrentTime }: BaseServices,
  jobId: string,
): Promise<Attempt | null> {
  const runId = randomUUID();
  const attempt = await withCurrentAttempt(
    firestore,
    jobId,
    (transaction, { job }) => {
      if (job.runId === null) {
        transaction.update(getCollection(firestore, 'renderJobs').doc(jobId), {
          runId,
          leaseExpiresAt: getCurrentTime() + RUNNING_LEASE_MS,
        });
      }
    },
  );
  // The SDK repeats a transaction whose commit response was lost; it then reads its own runId.
  const claimedRunId = attempt?.job.runId ?? runId;
  return claimedRunId === runId ? attempt : null;
}
