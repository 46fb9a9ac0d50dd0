import { randomUUID } from 'node:crypto';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../core/records/accounts';
import { getCollection, getRecords } from '../database/collections';
import type { BaseServices } from '../services';

/** Firestore decides who owns an address: a client can edit its own Auth record. */
export function queryUserByEmail(
  firestore: Firestore,
  email: string,
): Query<User> {
  return getCollection(firestore, 'users').where('email', '==', email).limit(1);
}

export async function findOrCreateUser(
  { firestore, getCurrentTime }: BaseServices,
  transaction: Transaction,
  { email, locale }: Pick<User, 'email' | 'locale'>,
): Promise<User> {
  const matches = await transaction.get(queryUserByEmail(firestore, email));
  if (!matches.empty) {
    return getRecords(matches)[0];
  }
  const id = randomUUID();
  const user: User = {
    id,
    ownerId: id,
    email,
    locale,
    displayName: '',
    notificationsEnabled: true,
    activitySeenAt: 0,
    plan: 'free',
    planExpiresAt: null,
    storageBytes: 0,
    activeFileCount: 0,
    createdAt: getCurrentTime(),
  };
  transaction.create(getCollection(firestore, 'users').doc(id), user);
  return user;
}
