import { getCollection } from '../database/collections';
import { readUser } from '../files/ownerRecords';
import type { OwnerCaller } from '../operations/callers';
import { reportError } from '../operations/reportError';
import type { ApiServices } from '../services';
import { getSignInCodeReference } from '../signIn/signInCode';
import { enqueueDeletion } from './deletionJob';
import { revokeAccess } from './revokeAccess';

export async function deleteAccount(
  services: ApiServices,
  caller: OwnerCaller,
): Promise<null> {
  const { firestore } = services;
  const { ownerId } = caller;
  await firestore.runTransaction(async transaction => {
    const user = await readUser(firestore, transaction, caller);
    transaction.delete(getCollection(firestore, 'users').doc(ownerId));
    transaction.delete(getSignInCodeReference(services, user.email));
    enqueueDeletion(services, transaction, { type: 'account', ownerId });
  });
  // The deletion is committed and its job repeats this step, so an error is only logged.
  await revokeAccess(services, ownerId).catch(reportError);
  return null;
}
