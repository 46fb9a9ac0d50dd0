import type { Firestore } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { Page, Version } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { getPageId } from '../database/ids';
import { withTaskLease } from '../onDemand/withTaskLease';
import { withVersionDocument } from '../rendering/withVersionDocument';
import type { RenderingServices } from '../services';
import { getImageKey } from '../storage/objectKeys';
import {
  findDiffResults,
  getDiffResultReference,
  getMissingPageIndexes,
  type ComparisonRequest,
} from './diffResults';
import { comparePages, type ComparedPage } from './engine/comparePages';

async function getVersion(
  firestore: Firestore,
  versionId: string,
): Promise<Version> {
  const version = (
    await getCollection(firestore, 'versions').doc(versionId).get()
  ).data();
  if (!version) {
    throw new AppError('not-found', `Version ${versionId} was deleted`);
  }
  return version;
}

/** Skips the indexes beyond the version's last page. */
function getPages(
  firestore: Firestore,
  version: Version,
  pageIndexes: number[],
): Promise<Page[]> {
  return Promise.all(
    pageIndexes
      .filter(pageIndex => pageIndex < version.pageCount)
      .map(async pageIndex => {
        const pageId = getPageId(version.id, pageIndex);
        const page = (
          await getCollection(firestore, 'pages').doc(pageId).get()
        ).data();
        if (!page) {
          throw new AppError('not-found', `Page ${pageId} was deleted`);
        }
        return page;
      }),
  );
}

async function saveDiffResult(
  { firestore, objectStore }: RenderingServices,
  versionAId: string,
  versionB: Version,
  { maskPng, ...difference }: ComparedPage,
): Promise<void> {
  const { id: versionBId, ownerId, fileId } = versionB;
  const { pageIndex } = difference;
  const maskKey = getImageKey(versionB, `masks/${versionAId}/${pageIndex}.png`);
  if (maskPng) {
    await objectStore.putObject(maskKey, maskPng, 'image/png');
  }
  const reference = getDiffResultReference(
    firestore,
    versionAId,
    versionBId,
    pageIndex,
  );
  // Reading the file in the transaction keeps a late result from outliving its deletion.
  const isSaved = await firestore.runTransaction(async transaction => {
    const file = await transaction.get(
      getCollection(firestore, 'files').doc(fileId),
    );
    if (file.exists) {
      transaction.set(reference, {
        ...difference,
        id: reference.id,
        ownerId,
        fileId,
        versionAId,
        versionBId,
        maskKey: maskPng ? maskKey : null,
      });
    }
    return file.exists;
  });
  if (!isSaved) {
    await objectStore.deleteObject(maskKey);
  }
}

async function storeMissingResults(
  services: RenderingServices,
  versionA: Version,
  versionB: Version,
  request: ComparisonRequest,
): Promise<void> {
  const { firestore } = services;
  const pageIndexes = getMissingPageIndexes(
    request,
    await findDiffResults(firestore, request),
  );
  if (pageIndexes.length === 0) {
    return;
  }
  const [pagesA, pagesB] = await Promise.all([
    getPages(firestore, versionA, pageIndexes),
    getPages(firestore, versionB, pageIndexes),
  ]);
  await withVersionDocument(services, versionA, documentA =>
    withVersionDocument(services, versionB, documentB =>
      comparePages(
        { document: documentA, pages: pagesA },
        { document: documentB, pages: pagesB },
        pageIndexes,
        page => saveDiffResult(services, versionA.id, versionB, page),
      ),
    ),
  );
}

export async function storeDiffResults(
  services: RenderingServices,
  request: ComparisonRequest,
): Promise<void> {
  const [versionA, versionB] = await Promise.all([
    getVersion(services.firestore, request.versionAId),
    getVersion(services.firestore, request.versionBId),
  ]);
  const keyParts = ['diff', versionA.id, versionB.id, ...request.pageIndexes];
  await withTaskLease(services, { ownerId: versionB.ownerId, keyParts }, () =>
    storeMissingResults(services, versionA, versionB, request),
  );
}
