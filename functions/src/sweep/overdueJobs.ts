import { forEachConcurrently } from '../concurrency';
import { getCollection } from '../database/collections';
import { runDeletionJob } from '../deletion/runDeletionJob';
import { failVersion } from '../renderJobs/failVersion';
import type { ApiServices } from '../services';

export async function failExpiredRenderJobs(
  services: ApiServices,
): Promise<void> {
  const jobs = await getCollection(services.firestore, 'renderJobs')
    .where('leaseExpiresAt', '<=', services.getCurrentTime())
    .get();
  await forEachConcurrently(jobs.docs, job => failVersion(services, job.id));
}

export async function finishDeletionJobs(services: ApiServices): Promise<void> {
  const jobs = await getCollection(services.firestore, 'deletionJobs')
    .where('finalPassAt', '<=', services.getCurrentTime())
    .get();
  await forEachConcurrently(jobs.docs, job => runDeletionJob(services, job.id));
}
