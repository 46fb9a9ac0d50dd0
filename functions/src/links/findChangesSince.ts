import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../core/limits';
import { getCollection } from '../database/collections';
import type { LinkCaller, LinkPosition } from '../operations/callers';
import { convertToMicros } from './cursor';
import type { Change } from './link';

const MAX_CHANGES_PER_POLL = 500;

// `recordedAt` is a request time and can precede the commit by up to a
// transaction's lifetime. The revision count reveals when that has happened.
const LOOKBACK_WINDOWS_MS = [0, 5 * MINUTE_MS];

/** Null when the changes have expired or a snapshot would be cheaper. */
export async function findChangesSince(
  firestore: Firestore,
  { fileId, position }: LinkCaller,
  since: LinkPosition,
): Promise<Change[] | null> {
  const expectedCount = position.revision - since.revision;
  if (expectedCount < 0 || expectedCount > MAX_CHANGES_PER_POLL) {
    return null;
  }
  for (const lookbackMs of LOOKBACK_WINDOWS_MS) {
    const startTime = Timestamp.fromMillis(
      since.committedAtMicros / 1000 - lookbackMs,
    );
    const snapshot = await getCollection(firestore, 'changes')
      .where('fileId', '==', fileId)
      .where('recordedAt', '>', startTime)
      .orderBy('recordedAt', 'desc')
      .limit(2 * MAX_CHANGES_PER_POLL)
      .get();
    const newDocuments = snapshot.docs.filter(
      document =>
        convertToMicros(document.createTime) > since.committedAtMicros,
    );
    const foundCount = newDocuments.filter(
      document =>
        convertToMicros(document.createTime) <= position.committedAtMicros,
    ).length;
    if (foundCount === expectedCount) {
      return newDocuments.map(document => document.data());
    }
  }
  return null;
}
