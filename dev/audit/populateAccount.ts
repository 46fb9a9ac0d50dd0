import { createClientId } from '../../core/clientId';
import type { OperationInput } from '../../core/operations';
import { submitUpload, upgradeToPro } from '../clients/ownerActions';
import type { Proof } from '../clients/proofs';
import type { OwnerClient, ReviewerClient } from '../clients/types';
import { stageUpload } from '../clients/uploadSteps';
import { createTextPdf } from '../fixtures/pdfs';
import type { InProcessBackend } from '../stack/createInProcessBackend';

export const DAMAGED_PDF = Buffer.from(
  '%PDF-1.7\nThe rest of this file is missing.',
);
export const PLAN_EXPIRES_AT = Date.UTC(2100, 0);

export interface PopulatedAccount extends Proof {
  owner: OwnerClient;
  reviewer: ReviewerClient;
  firstVersionId: string;
  failedVersionId: string;
  commentId: string;
  rejectionId: string;
  /** Reserved and sent, but not completed. */
  uploadId: string;
}

export function buildCommentInput(
  versionId: string,
  body: string = 'Logo too small',
): OperationInput<'addComment'> {
  const geometry = { x: 0.5, y: 0.5 };
  return {
    clientId: createClientId(),
    versionId,
    target: {
      type: 'mark',
      mark: { kind: 'point', geometry, pageIndex: 0, color: '#ff453a' },
    },
    body,
  };
}

export function buildRejectionInput(
  versionId: string,
  note: string = 'Wrong barcode',
): OperationInput<'submitDecision'> {
  return {
    clientId: createClientId(),
    versionId,
    locale: 'en',
    verdict: 'rejected',
    note,
    openedPageIndexes: [0],
  };
}

/** A pro account that holds every kind of record and object. */
export async function populateAccount(
  backend: InProcessBackend,
): Promise<PopulatedAccount> {
  const owner = await backend.createOwner();
  await upgradeToPro(owner, PLAN_EXPIRES_AT);
  const first = await backend.uploadProof(
    owner,
    await createTextPdf(1, 'Draft'),
    'Cereal box',
  );
  const proof = await backend.addVersion(
    owner,
    first.file.id,
    await createTextPdf(1, 'Final'),
  );
  const versionId = proof.version.id;

  const reviewer = await backend.createReviewer(proof, 'Marta Nowak');
  const { comment } = await reviewer.call(
    'addComment',
    buildCommentInput(versionId),
  );
  const rejection = await reviewer.call(
    'submitDecision',
    buildRejectionInput(versionId),
  );
  await Promise.all([
    reviewer.call('addComment', buildCommentInput(versionId)),
    reviewer.call('getTiles', {
      versionId,
      pageIndex: 0,
      tiles: [{ level: 1, column: 0, row: 0 }],
    }),
    owner.call('compareVersions', {
      versionAId: first.version.id,
      versionBId: versionId,
      pageIndexes: [0],
    }),
    owner.call('exportCertificate', { versionId, locale: 'en' }),
  ]);

  const failed = await submitUpload(owner, DAMAGED_PDF, {
    type: 'new-version',
    fileId: proof.file.id,
  });
  await backend.runRenderJobs(failed.versionId);
  const { uploadId } = await stageUpload(owner, DAMAGED_PDF);
  return {
    ...proof,
    owner,
    reviewer,
    firstVersionId: first.version.id,
    failedVersionId: failed.versionId,
    commentId: comment.id,
    rejectionId: rejection.id,
    uploadId,
  };
}
