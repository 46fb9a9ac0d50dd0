import type {
  ReviewChanges,
  ReviewSnapshot,
} from '../../../core/records/review';

/** A poll's result, or the records that one write returned. */
export type RecordChanges = Partial<ReviewChanges>;

/** Returns `records` itself when nothing changed, so that memoized values stay valid. */
function mergeById<Item extends { id: string }>(
  records: Item[],
  changedRecords: Item[] = [],
  deletedIds: string[] = [],
): Item[] {
  if (changedRecords.length === 0 && deletedIds.length === 0) {
    return records;
  }
  const recordsById = new Map(
    [...records, ...changedRecords].map(record => [record.id, record]),
  );
  deletedIds.forEach(id => recordsById.delete(id));
  return [...recordsById.values()];
}

export function mergeChanges(
  review: ReviewSnapshot,
  changes: RecordChanges,
): ReviewSnapshot {
  return {
    ...review,
    cursor: changes.cursor ?? review.cursor,
    file: changes.file ?? review.file,
    versions: mergeById(review.versions, changes.versions),
    pages: mergeById(review.pages, changes.pages),
    decisions: mergeById(review.decisions, changes.decisions),
    annotations: mergeById(
      review.annotations,
      changes.annotations,
      changes.deletedAnnotationIds,
    ),
    comments: mergeById(
      review.comments,
      changes.comments,
      changes.deletedCommentIds,
    ),
  };
}
