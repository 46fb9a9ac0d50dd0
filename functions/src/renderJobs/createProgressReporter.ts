import type { Transaction } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { SECOND_MS } from '../../../core/limits';
import type { Page } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import type { BaseServices } from '../services';
import { updateCurrentAttempt, type Attempt } from './renderJob';

const PROGRESS_INTERVAL_MS = SECOND_MS;

/** Returns a callback for each stored page. The first page's thumbnail bypasses the throttle. */
export function createProgressReporter(
  { firestore, getCurrentTime }: BaseServices,
  jobId: string,
  pageCount: number,
): (page: Page) => Promise<void> {
  // Concurrent transactions on one version would abort each other.
  const runSerially = pLimit(1);
  let renderedPageCount = 0;
  let thumbnailKey: string | null = null;
  let reportedAt = -Infinity;

  function writeProgress(
    transaction: Transaction,
    { file, version }: Attempt,
  ): void {
    transaction.update(getCollection(firestore, 'versions').doc(version.id), {
      pageCount,
      renderedPageCount,
      thumbnailKey,
    });
    if (file.thumbnailKey === null) {
      transaction.update(getCollection(firestore, 'files').doc(file.id), {
        thumbnailKey,
      });
    }
  }

  return async page => {
    renderedPageCount += 1;
    if (page.index === 0) {
      thumbnailKey = page.thumbnailKey;
    }
    const isDue =
      page.index === 0 || getCurrentTime() - reportedAt >= PROGRESS_INTERVAL_MS;
    // The transaction that makes the version ready reports the last page.
    if (!isDue || renderedPageCount === pageCount) {
      return;
    }
    reportedAt = getCurrentTime();
    await runSerially(() =>
      updateCurrentAttempt(firestore, jobId, writeProgress),
    );
  };
}
