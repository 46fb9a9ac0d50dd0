import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type {
  ActivityItem,
  Comment,
  Decision,
} from '../../../core/records/feedback';
import { getCollection } from '../database/collections';
import type { VersionContext } from '../review/readVersionContext';

type ActivityDetails = Pick<
  ActivityItem,
  'action' | 'threadId' | 'subjectName' | 'text'
>;

function getActivityDetails(source: Comment | Decision): ActivityDetails {
  if ('action' in source) {
    return {
      action: source.action,
      threadId: null,
      subjectName: source.subjectName,
      text: source.note,
    };
  }
  return {
    action: source.isThreadRoot ? 'commented' : 'replied',
    threadId: source.threadId,
    subjectName: null,
    text: source.body,
  };
}

/** Adds the owner's feed item and, for a reviewer's action, queues its mail. */
export function recordActivity(
  firestore: Firestore,
  transaction: Transaction,
  { file, version }: VersionContext,
  source: Comment | Decision,
): void {
  const { id, ownerId, fileId, createdAt } = source;
  transaction.create(getCollection(firestore, 'activity').doc(id), {
    id,
    ownerId,
    fileId,
    createdAt,
    versionId: version.id,
    authorType: source.authorType,
    authorId: source.authorId,
    authorName: source.authorName,
    ...getActivityDetails(source),
    fileName: file.name,
    versionNo: version.number,
  });
  if (source.authorType === 'reviewer') {
    transaction.set(getCollection(firestore, 'notifications').doc(id), {
      ownerId,
      fileId,
      createdAt,
    });
  }
}
