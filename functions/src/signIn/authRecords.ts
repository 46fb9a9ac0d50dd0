import type { Auth } from 'firebase-admin/auth';
import type { User } from '../../../core/records/accounts';
import { getVendorErrorCode } from '../vendorErrors';

/** Succeeds when the record is already absent. */
export async function deleteAuthRecord(
  auth: Auth,
  userId: string,
): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (getVendorErrorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
  }
}

export async function ensureAuthRecord(
  auth: Auth,
  { id, email }: User,
): Promise<void> {
  const { users: records } = await auth.getUsers([{ uid: id }, { email }]);
  if (records.some(record => record.uid === id)) {
    return;
  }
  // Addresses are unique in Auth. A record with another uid belongs to an
  // account that is being deleted, or claimed the address without verifying it.
  for (const record of records) {
    await deleteAuthRecord(auth, record.uid);
  }
  await auth.createUser({ uid: id, email, emailVerified: true });
}
