import { getCollection } from '../../functions/src/database/collections';
import { FINAL_PASS_DELAY_MS } from '../../functions/src/deletion/deletionJob';
import { runDeletionJob } from '../../functions/src/deletion/runDeletionJob';
import { runSweep } from '../../functions/src/sweep/runSweep';
import type { InProcessBackend } from '../stack/createInProcessBackend';
import { findInconsistencies } from './findInconsistencies';
import { takeSnapshot } from './takeSnapshot';

/** Stands in for the on-create trigger. */
export async function runDeletionJobs({
  services,
}: InProcessBackend): Promise<void> {
  const jobs = await getCollection(services.firestore, 'deletionJobs').get();
  for (const job of jobs.docs) {
    await runDeletionJob(services, job.id);
  }
}

export function runSweepAfter(
  backend: InProcessBackend,
  durationMs: number,
): Promise<void> {
  backend.advanceClock(durationMs);
  return runSweep(backend.services);
}

/** Sweeps twice, because failing an expired render job creates a deletion job. */
export async function auditAfterSweeps(
  backend: InProcessBackend,
): Promise<string[]> {
  await runSweepAfter(backend, FINAL_PASS_DELAY_MS);
  await runSweepAfter(backend, FINAL_PASS_DELAY_MS);
  return findInconsistencies(await takeSnapshot(backend.services));
}
