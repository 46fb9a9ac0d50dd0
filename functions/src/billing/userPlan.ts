import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Entitlement, User } from '../../../core/records/accounts';
import type { EpochMillis } from '../../../core/records/base';
import { getCollection, getRecords } from '../database/collections';

export interface BillingAccount {
  userId: string;
  entitlements: Entitlement[];
}

/** Null when the user has been deleted. */
export async function readBillingAccount(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<BillingAccount | null> {
  const user = await transaction.get(
    getCollection(firestore, 'users').doc(userId),
  );
  if (!user.exists) {
    return null;
  }
  // Every entitlement write also writes the user document, so that one lock is sufficient.
  const entitlements = await getCollection(firestore, 'entitlements')
    .where('ownerId', '==', userId)
    .get();
  return { userId, entitlements: getRecords(entitlements) };
}

/** Derives the plan from all entitlements, since a user may subscribe in both stores. */
export function writeUserPlan(
  firestore: Firestore,
  transaction: Transaction,
  { userId, entitlements }: BillingAccount,
  now: EpochMillis,
): void {
  const expiryTimes = entitlements
    .filter(({ active, expiresAt }) => active && expiresAt > now)
    .map(({ expiresAt }) => expiresAt);
  const planFields: Pick<User, 'plan' | 'planExpiresAt'> =
    expiryTimes.length > 0
      ? { plan: 'pro', planExpiresAt: Math.max(...expiryTimes) }
      : { plan: 'free', planExpiresAt: null };
  transaction.update(getCollection(firestore, 'users').doc(userId), planFields);
}
