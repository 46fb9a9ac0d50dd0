import type { Authorship } from '../../../core/records/base';
import type {
  Annotation,
  Comment,
  Decision,
} from '../../../core/records/feedback';
import type { Page, Version } from '../../../core/records/proofs';
import {
  PUBLIC_OWNER_ID,
  type ReviewAnnotation,
  type ReviewComment,
  type ReviewDecision,
  type ReviewPage,
  type ReviewVersion,
} from '../../../core/records/review';

function getPublicAuthorId({ authorType, authorId }: Authorship): string {
  return authorType === 'owner' ? PUBLIC_OWNER_ID : authorId;
}

export function redactVersion(version: Version): ReviewVersion {
  return {
    id: version.id,
    number: version.number,
    kind: version.kind,
    pageCount: version.pageCount,
    createdAt: version.createdAt,
    decision: version.decision,
    decidedBy: version.decidedBy,
    decidedByType: version.decidedByType,
    decidedAt: version.decidedAt,
    decisionNote: version.decisionNote,
    decisionCount: version.decisionCount,
  };
}

export function redactPage(page: Page): ReviewPage {
  const { ownerId, fileId, printFacts, ...publicFields } = page;
  return publicFields;
}

export function redactAnnotation(annotation: Annotation): ReviewAnnotation {
  const {
    ownerId,
    fileId,
    authorType,
    authorId,
    authorName,
    createdAt,
    ...publicFields
  } = annotation;
  return publicFields;
}

export function redactComment(comment: Comment): ReviewComment {
  const { ownerId, fileId, isThreadRoot, ...publicFields } = comment;
  return { ...publicFields, authorId: getPublicAuthorId(comment) };
}

export function redactDecision(decision: Decision): ReviewDecision {
  const {
    ownerId,
    fileId,
    sha256,
    statement,
    locale,
    openedPageIndexes,
    openThreadIds,
    ...publicFields
  } = decision;
  return { ...publicFields, authorId: getPublicAuthorId(decision) };
}
