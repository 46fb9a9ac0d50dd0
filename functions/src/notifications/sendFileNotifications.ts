import { warn as logWarning } from 'firebase-functions/logger';
import { DAY_MS } from '../../../core/limits';
import { getCollection } from '../database/collections';
import { readRecordsById } from '../database/readRecordsById';
import { withTaskLease } from '../onDemand/withTaskLease';
import type { ApiServices } from '../services';
import { getVendorErrorCode } from '../vendorErrors';
import { composeDigest } from './composeDigest';
import type { PendingNotification } from './pendingNotification';

/** A mailbox that keeps rejecting mail is not retried beyond this age. */
const NOTIFICATION_TTL_MS = 2 * DAY_MS;

type NotifiedFile = Pick<PendingNotification, 'ownerId' | 'fileId'>;

async function sendDigest(
  { firestore, mailer, getCurrentTime }: ApiServices,
  { ownerId, fileId }: NotifiedFile,
): Promise<void> {
  const [pending, ownerSnapshot] = await Promise.all([
    getCollection(firestore, 'notifications')
      .where('fileId', '==', fileId)
      .get(),
    getCollection(firestore, 'users').doc(ownerId).get(),
  ]);
  const owner = ownerSnapshot.data();
  if (owner?.notificationsEnabled) {
    const { records } = await readRecordsById(
      getCollection(firestore, 'activity'),
      pending.docs.map(document => document.id),
    );
    const items = records
      .filter(item => item.createdAt > getCurrentTime() - NOTIFICATION_TTL_MS)
      .sort((a, b) => a.createdAt - b.createdAt);
    if (items.length > 0) {
      await mailer.sendMail(composeDigest(owner, items));
    }
  }
  const batch = firestore.batch();
  pending.docs.forEach(document => batch.delete(document.ref));
  await batch.commit();
}

/** Mails everything pending for a file as one message. After a failure it stays pending. */
export async function sendFileNotifications(
  services: ApiServices,
  file: NotifiedFile,
): Promise<void> {
  const subject = {
    ownerId: file.ownerId,
    keyParts: ['notifications', file.fileId],
  };
  try {
    await withTaskLease(services, subject, () => sendDigest(services, file));
  } catch (error) {
    // An SMTP error's message contains the recipient's address.
    logWarning('Notification delivery failed', {
      fileId: file.fileId,
      errorCode: getVendorErrorCode(error),
    });
  }
}
