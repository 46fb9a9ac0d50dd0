import pLimit from 'p-limit';
import { getCollection, getRecords } from '../database/collections';
import type { BaseServices } from '../services';
import { readBillingAccount, writeUserPlan } from './userPlan';

const MAX_CONCURRENT_TRANSACTIONS = 10;

function expireUserEntitlements(
  { firestore, getCurrentTime }: BaseServices,
  userId: string,
): Promise<void> {
  const entitlements = getCollection(firestore, 'entitlements');
  return firestore.runTransaction(async transaction => {
    const account = await readBillingAccount(firestore, transaction, userId);
    if (!account) {
      return;
    }
    const now = getCurrentTime();
    for (const { id, active, expiresAt } of account.entitlements) {
      if (active && expiresAt <= now) {
        transaction.update(entitlements.doc(id), { active: false });
      }
    }
    writeUserPlan(firestore, transaction, account, now);
  });
}

/** Updates stored records only: quota checks already apply `planExpiresAt` on time. */
export async function expireEntitlements(
  services: BaseServices,
): Promise<void> {
  const { firestore, getCurrentTime } = services;
  const expired = await getCollection(firestore, 'entitlements')
    .where('active', '==', true)
    .where('expiresAt', '<=', getCurrentTime())
    .get();
  const userIds = new Set(getRecords(expired).map(({ ownerId }) => ownerId));
  const limitConcurrency = pLimit(MAX_CONCURRENT_TRANSACTIONS);
  await Promise.all(
    [...userIds].map(userId =>
      limitConcurrency(() => expireUserEntitlements(services, userId)),
    ),
  );
}
