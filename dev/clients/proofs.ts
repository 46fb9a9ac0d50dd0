import type { Firestore } from 'firebase-admin/firestore';
import type { CompletedUpload } from '../../core/operations/files';
import type { ProofFile, Version } from '../../core/records/proofs';
import { buildShareUrl } from '../../core/shareLink';
import { getCollection } from '../../functions/src/database/collections';
import type { ApiServices } from '../../functions/src/services';
import { submitUpload } from './ownerActions';
import type { OwnerClient } from './types';

/** The records as they stood when the version became ready. */
export interface Proof {
  file: ProofFile;
  version: Version;
  shareUrl: string;
}

export interface ProofUploader {
  uploadProof: (
    owner: OwnerClient,
    bytes: Uint8Array,
    name?: string,
    originalName?: string,
  ) => Promise<Proof>;
  addVersion: (
    owner: OwnerClient,
    fileId: string,
    bytes: Uint8Array,
    originalName?: string,
  ) => Promise<Proof>;
}

/** Resolves once the version is ready, failed or refused. */
export function waitForRender(
  firestore: Firestore,
  versionId: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = getCollection(firestore, 'versions')
      .doc(versionId)
      .onSnapshot(snapshot => {
        if (snapshot.data()?.renderState !== 'processing') {
          unsubscribe();
          resolve();
        }
      }, reject);
  });
}

export function createProofUploader(
  { firestore, config }: ApiServices,
  finishRendering: (versionId: string) => Promise<void>,
): ProofUploader {
  async function readProof({
    fileId,
    versionId,
  }: CompletedUpload): Promise<Proof> {
    await finishRendering(versionId);
    const file = (
      await getCollection(firestore, 'files').doc(fileId).get()
    ).data();
    const version = (
      await getCollection(firestore, 'versions').doc(versionId).get()
    ).data();
    if (!file || version?.renderState !== 'ready') {
      throw new Error(
        `Version ${versionId} ended as ${version?.renderState ?? 'refused'}`,
      );
    }
    return {
      file,
      version,
      shareUrl: buildShareUrl(config.reviewBaseUrl, file.shareToken),
    };
  }

  return {
    uploadProof: async (owner, bytes, name = 'Proof', originalName) =>
      readProof(
        await submitUpload(
          owner,
          bytes,
          { type: 'new-file', name },
          originalName,
        ),
      ),
    addVersion: async (owner, fileId, bytes, originalName) =>
      readProof(
        await submitUpload(
          owner,
          bytes,
          { type: 'new-version', fileId },
          originalName,
        ),
      ),
  };
}
