import { AppError } from '../../../core/errors';
import type { OperationResult, ParsedInput } from '../../../core/operations';
import type { Authorship } from '../../../core/records/base';
import type { Annotation, Comment } from '../../../core/records/feedback';
import { getCollection } from '../database/collections';
import { deriveId } from '../database/ids';
import { recordChange } from '../links/link';
import { recordActivity } from '../notifications/recordActivity';
import { requireRecord } from '../operations/access';
import type { Caller } from '../operations/callers';
import { consumeWriteLimit } from '../review/consumeWriteLimit';
import { redactAnnotation, redactComment } from '../review/publicRecords';
import {
  readVersionContext,
  requireLatestVersion,
} from '../review/readVersionContext';
import { resolveAuthor } from '../review/reviewers';
import type { BaseServices } from '../services';
import { resolveThread } from './resolveThread';

type Input = ParsedInput<'addComment'>;

interface StoredComment {
  comment: Comment;
  annotation: Annotation | null;
}

function storeComment(
  { firestore, getCurrentTime }: BaseServices,
  caller: Caller,
  author: Authorship,
  input: Input,
): Promise<StoredComment> {
  const { clientId, versionId, target, body } = input;
  const id = deriveId('comment', author.authorId, clientId);
  const commentReference = getCollection(firestore, 'comments').doc(id);
  const annotationReference = getCollection(firestore, 'annotations').doc(id);

  return firestore.runTransaction(async transaction => {
    // A retry succeeds even if a newer version has arrived since the first attempt.
    const existingComment = await transaction.get(commentReference);
    if (existingComment.exists) {
      const existingAnnotation = await transaction.get(annotationReference);
      return {
        comment: requireRecord(caller, existingComment),
        annotation: existingAnnotation.data() ?? null,
      };
    }
    const context = await readVersionContext(
      firestore,
      transaction,
      caller,
      versionId,
    );
    requireLatestVersion(context);
    const { ownerId, fileId, pageCount } = context.version;
    if (target.type === 'mark' && target.mark.pageIndex >= pageCount) {
      throw new AppError(
        'invalid-input',
        `pageIndex ${target.mark.pageIndex} exceeds pageCount ${pageCount}`,
      );
    }
    const thread = await resolveThread(firestore, transaction, id, input);

    const commonFields = {
      id,
      ownerId,
      fileId,
      versionId,
      ...author,
      createdAt: getCurrentTime(),
    };
    const comment: Comment = {
      ...commonFields,
      ...thread,
      body,
      clientId,
      resolved: false,
      editedAt: null,
    };
    const annotation =
      target.type === 'mark' ? { ...commonFields, ...target.mark } : null;
    transaction.create(commentReference, comment);
    if (annotation) {
      transaction.create(annotationReference, annotation);
    }
    recordActivity(firestore, transaction, context, comment);
    recordChange(firestore, transaction, context.file, {
      commentIds: [id],
      annotationIds: annotation ? [id] : [],
    });
    return { comment, annotation };
  });
}

export async function addComment(
  services: BaseServices,
  caller: Caller,
  input: Input,
): Promise<OperationResult<'addComment'>> {
  const author = await resolveAuthor(services.firestore, caller);
  await consumeWriteLimit(services, caller, 'comment');
  const stored = await storeComment(services, caller, author, input);
  if (caller.type === 'owner') {
    return stored;
  }
  return {
    comment: redactComment(stored.comment),
    annotation: stored.annotation && redactAnnotation(stored.annotation),
  };
}
