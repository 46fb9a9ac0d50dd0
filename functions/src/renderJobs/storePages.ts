import pLimit from 'p-limit';
import type { Page } from '../../../core/records/proofs';
import { getPageId } from '../database/ids';
import type { OpenDocument, RenderedPage } from '../rendering/types';
import type { BaseServices } from '../services';
import { getAttemptPrefixes } from './attemptPrefixes';
import { createProgressReporter } from './createProgressReporter';
import type { Attempt } from './renderJob';

const MAX_CONCURRENT_PAGE_WRITES = 8;

async function storePage(
  { objectStore }: BaseServices,
  attempt: Attempt,
  { image, thumbnail, ...properties }: RenderedPage,
): Promise<Page> {
  const { ownerId, fileId, versionId } = attempt.job;
  const baseKey = `${getAttemptPrefixes(attempt).images}${properties.index}`;
  const imageKey = `${baseKey}.${image.extension}`;
  const thumbnailKey = `${baseKey}-thumbnail.${thumbnail.extension}`;
  await Promise.all([
    objectStore.putObject(imageKey, image.bytes, image.contentType),
    objectStore.putObject(thumbnailKey, thumbnail.bytes, thumbnail.contentType),
  ]);
  const id = getPageId(versionId, properties.index);
  return {
    ...properties,
    id,
    ownerId,
    fileId,
    versionId,
    imageKey,
    thumbnailKey,
  };
}

/**
 * Renders every page and stores it in the background, so that network latency
 * does not idle the workers. Returns the pages in order, after all writes settle.
 */
export async function storePages(
  services: BaseServices,
  attempt: Attempt,
  document: OpenDocument,
): Promise<Page[]> {
  const reportProgress = createProgressReporter(
    services,
    attempt.job.id,
    document.pageCount,
  );
  const limit = pLimit(MAX_CONCURRENT_PAGE_WRITES);
  const pages: Page[] = [];
  const writes: Promise<void>[] = [];
  const errors: Error[] = [];

  async function writePage(renderedPage: RenderedPage): Promise<void> {
    try {
      const page = await limit(storePage, services, attempt, renderedPage);
      pages[page.index] = page;
      await reportProgress(page);
    } catch (error) {
      errors.push(error as Error);
    }
  }

  function rejectAfterWriteError(): Promise<void> {
    return errors.length > 0 ? Promise.reject(errors[0]) : Promise.resolve();
  }

  try {
    await document.renderPages(renderedPage => {
      writes.push(writePage(renderedPage));
      return rejectAfterWriteError();
    });
  } finally {
    await Promise.all(writes);
  }
  await rejectAfterWriteError();
  return pages;
}
