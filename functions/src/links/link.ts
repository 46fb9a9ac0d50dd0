import { randomBytes } from 'node:crypto';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { ProofFile } from '../../../core/records/proofs';
import { SHARE_TOKEN_LENGTH } from '../../../core/shareLink';
import { getCollection } from '../database/collections';
import { hashSecret } from '../database/ids';

/**
 * Resolves a share token and signals changes in a single read. No transaction
 * reads it, so writers never contend on it.
 */
export interface Link {
  ownerId: string;
  fileId: string;
  revision: number;
}

/** The records that one transaction wrote or deleted. One per revision. */
export interface Change {
  ownerId: string;
  fileId: string;
  versionIds: string[];
  annotationIds: string[];
  commentIds: string[];
  decisionIds: string[];
  recordedAt: FieldValue;
}

export type ChangedIds = Partial<
  Pick<Change, 'versionIds' | 'annotationIds' | 'commentIds' | 'decisionIds'>
>;

type LinkedFile = Pick<ProofFile, 'id' | 'ownerId' | 'shareToken'>;

/** Hexadecimal, because messengers drop a trailing `-` or `_` from a link. */
export function createShareToken(): string {
  return randomBytes(SHARE_TOKEN_LENGTH / 2).toString('hex');
}

export function getLinkReference(
  firestore: Firestore,
  shareToken: string,
): DocumentReference<Link, Link> {
  return getCollection(firestore, 'links').doc(hashSecret(shareToken));
}

export function createLink(
  firestore: Firestore,
  transaction: Transaction,
  file: LinkedFile,
): void {
  transaction.create(getLinkReference(firestore, file.shareToken), {
    ownerId: file.ownerId,
    fileId: file.id,
    revision: 0,
  });
}

/**
 * Call once in every transaction that alters what a reviewer sees. `file` must
 * have been read in that transaction, so that its share token is current.
 */
export function recordChange(
  firestore: Firestore,
  transaction: Transaction,
  file: LinkedFile,
  changedIds: ChangedIds = {},
): void {
  transaction.update(getLinkReference(firestore, file.shareToken), {
    revision: FieldValue.increment(1),
  });
  transaction.create(getCollection(firestore, 'changes').doc(), {
    ownerId: file.ownerId,
    fileId: file.id,
    versionIds: [],
    annotationIds: [],
    commentIds: [],
    decisionIds: [],
    ...changedIds,
    recordedAt: FieldValue.serverTimestamp(),
  });
}
