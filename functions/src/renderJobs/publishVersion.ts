import { getCollection } from '../database/collections';
import { updateFile } from '../files/fileWrites';
import { recordChange } from '../links/link';
import type { BaseServices } from '../services';
import { updateCurrentAttempt } from './renderJob';
import type { RenderResult } from './renderVersion';

/** Makes the version ready, with all its pages, in one transaction. */
export function publishVersion(
  services: BaseServices,
  jobId: string,
  { pages, ...properties }: RenderResult,
): Promise<void> {
  const { firestore } = services;
  const { thumbnailKey } = pages[0];
  return updateCurrentAttempt(
    firestore,
    jobId,
    (transaction, { file, version }) => {
      for (const page of pages) {
        transaction.create(
          getCollection(firestore, 'pages').doc(page.id),
          page,
        );
      }
      transaction.update(getCollection(firestore, 'versions').doc(version.id), {
        ...properties,
        renderState: 'ready',
        pageCount: pages.length,
        renderedPageCount: pages.length,
        thumbnailKey,
      });
      updateFile(services, transaction, file, {
        latestVersionNo: version.number,
        latestVersionId: version.id,
        unfinishedVersionId: null,
        status: 'pending',
        thumbnailKey,
      });
      recordChange(firestore, transaction, file, { versionIds: [version.id] });
      transaction.delete(getCollection(firestore, 'renderJobs').doc(jobId));
    },
  );
}
