import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ProofFile } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { requireFile } from './access';
import type { Caller } from './callers';

export async function readAccessibleFile(
  firestore: Firestore,
  transaction: Transaction,
  caller: Caller,
  fileId: string,
): Promise<ProofFile> {
  const reference = getCollection(firestore, 'files').doc(fileId);
  return requireFile(caller, await transaction.get(reference));
}
