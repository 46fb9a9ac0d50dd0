import type { OperationResult, ParsedInput } from '../../../core/operations';
import { getCollection } from '../database/collections';
import { readRecordsById } from '../database/readRecordsById';
import { formatCursor, parseCursor } from '../links/cursor';
import { findChangesSince } from '../links/findChangesSince';
import type { LinkCaller } from '../operations/callers';
import type { BaseServices } from '../services';
import {
  redactAnnotation,
  redactComment,
  redactDecision,
  redactVersion,
} from './publicRecords';
import { readReviewFile } from './readReviewFile';
import { readPages } from './readVersionContent';

export async function pollReviewChanges(
  { firestore }: BaseServices,
  caller: LinkCaller,
  { cursor }: ParsedInput<'pollReviewChanges'>,
): Promise<OperationResult<'pollReviewChanges'>> {
  const since = parseCursor(cursor);
  if (since.revision === caller.position.revision) {
    return null;
  }
  // Read first, so that the changes always include `file.latestVersionId`.
  const file = await readReviewFile(firestore, caller);
  const changes = await findChangesSince(firestore, caller, since);
  if (!changes) {
    return 'stale-cursor';
  }

  // A decision changes its version's record but not its pages.
  const newVersionIds = changes
    .filter(change => change.decisionIds.length === 0)
    .flatMap(change => change.versionIds);
  const [versions, annotations, comments, decisions, pageLists] =
    await Promise.all([
      readRecordsById(
        getCollection(firestore, 'versions'),
        changes.flatMap(change => change.versionIds),
      ),
      readRecordsById(
        getCollection(firestore, 'annotations'),
        changes.flatMap(change => change.annotationIds),
      ),
      readRecordsById(
        getCollection(firestore, 'comments'),
        changes.flatMap(change => change.commentIds),
      ),
      readRecordsById(
        getCollection(firestore, 'decisions'),
        changes.flatMap(change => change.decisionIds),
      ),
      Promise.all(
        [...new Set(newVersionIds)].map(versionId =>
          readPages(firestore, versionId),
        ),
      ),
    ]);
  return {
    cursor: formatCursor(caller.position),
    file,
    versions: versions.records
      .filter(version => version.renderState === 'ready')
      .map(redactVersion),
    pages: pageLists.flat(),
    annotations: annotations.records.map(redactAnnotation),
    comments: comments.records.map(redactComment),
    decisions: decisions.records.map(redactDecision),
    deletedAnnotationIds: annotations.missingIds,
    deletedCommentIds: comments.missingIds,
  };
}
