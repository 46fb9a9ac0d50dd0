import { error as logError } from 'firebase-functions/logger';
import { expireEntitlements } from '../billing/expireEntitlements';
import { removeExpiredFailedVersions } from '../files/failedVersionRetention';
import { sendDueNotifications } from '../notifications/sendDueNotifications';
import type { ApiServices } from '../services';
import { deleteStrayUploads } from './deleteStrayUploads';
import {
  deleteExpiredChanges,
  deleteExpiredExports,
  deleteExpiredRecords,
} from './expiredData';
import { failExpiredRenderJobs, finishDeletionJobs } from './overdueJobs';

/** What users are waiting for comes first. */
const SWEEP_STEPS: ((services: ApiServices) => Promise<void>)[] = [
  failExpiredRenderJobs,
  expireEntitlements,
  sendDueNotifications,
  removeExpiredFailedVersions,
  finishDeletionJobs,
  deleteExpiredRecords,
  deleteExpiredChanges,
  deleteStrayUploads,
  deleteExpiredExports,
];

/** A step that fails is logged and does not stop the others; the next sweep repeats it. */
export async function runSweep(services: ApiServices): Promise<void> {
  for (const runStep of SWEEP_STEPS) {
    try {
      await runStep(services);
    } catch (error) {
      logError(`Sweep step ${runStep.name} failed`, error);
    }
  }
}
