import { join } from 'node:path';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { once } from 'es-toolkit';
import {
  runOwnerOperation,
  runSignInOperation,
  type OperationRequest,
} from '../operations/runOperation';
import { createStoreNoticeApp } from '../billing/createStoreNoticeApp';
import { runDeletionJob } from '../deletion/runDeletionJob';
import { getAnonymousCaller } from '../operations/getAnonymousCaller';
import { createReviewApp } from '../reviewPage/createReviewApp';
import type { ApiServices } from '../services';
import { runSweep } from '../sweep/runSweep';
import { runCallable } from './runCallable';

const REQUEST_OPTIONS = {
  memory: '512MiB',
  cpu: 1,
  concurrency: 80,
  timeoutSeconds: 120,
} as const;
const BACKGROUND_OPTIONS = {
  memory: '512MiB',
  cpu: 1,
  concurrency: 1,
  timeoutSeconds: 540,
} as const;

/** `createServices` runs on first use, because secrets are unreadable at deploy time. */
export function defineApiFunctions(
  createServices: () => ApiServices,
): Record<string, unknown> {
  const getServices = once(createServices);
  const getReviewApp = once(() =>
    createReviewApp(getServices(), join(__dirname, 'reviewer')),
  );
  const getStoreNoticeApp = once(() => createStoreNoticeApp(getServices()));

  return {
    signIn: onCall<OperationRequest | null>(
      { ...REQUEST_OPTIONS, maxInstances: 5 },
      ({ rawRequest, data }) =>
        runCallable(
          runSignInOperation(
            getServices(),
            getAnonymousCaller(rawRequest),
            data ?? {},
          ),
        ),
    ),
    owner: onCall<OperationRequest | null>(
      { ...REQUEST_OPTIONS, maxInstances: 20 },
      ({ auth, data }) =>
        runCallable(runOwnerOperation(getServices(), auth?.uid, data ?? {})),
    ),
    review: onRequest(
      { ...REQUEST_OPTIONS, maxInstances: 20, cors: false },
      (request, response) => {
        getReviewApp()(request, response);
      },
    ),
    storeNotices: onRequest(
      { ...REQUEST_OPTIONS, maxInstances: 3, cors: false },
      (request, response) => {
        getStoreNoticeApp()(request, response);
      },
    ),
    deleteData: onDocumentCreated(
      {
        ...BACKGROUND_OPTIONS,
        document: 'deletionJobs/{jobId}',
        maxInstances: 5,
        retry: true,
      },
      event => runDeletionJob(getServices(), event.params.jobId),
    ),
    sweep: onSchedule(
      { ...BACKGROUND_OPTIONS, schedule: 'every 5 minutes', maxInstances: 1 },
      () => runSweep(getServices()),
    ),
  };
}
