import {
  colorToComponents,
  PDFHexString,
  PDFString,
  type PDFFont,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { TFunction } from 'i18next';
import type { ReviewComment } from '../../../../core/records/review';
import { formatAuthorName } from '../../../../core/threads/descriptions';
import type { MarkedThread } from '../../../../core/threads/threads';
import { toPdfColor } from '../pdfColors';
import {
  ANNOTATION_FLAGS,
  getNoteEntries,
  getShapeEntries,
  type DictionaryEntries,
} from './markEntries';
import { getPageSpace } from './pageSpace';

function addAnnotation(page: PDFPage, entries: DictionaryEntries): PDFRef {
  const { context } = page.doc;
  const reference = context.register(
    context.obj({ Type: 'Annot', P: page.ref, ...entries }),
  );
  page.node.addAnnot(reference);
  return reference;
}

/** Hex strings need no escaping, and without an RC entry readers show plain text. */
function getCommentEntries(
  t: TFunction<'viewer'>,
  comment: ReviewComment,
): DictionaryEntries {
  return {
    NM: PDFHexString.fromText(comment.id),
    T: PDFHexString.fromText(formatAuthorName(t, comment)),
    Contents: PDFHexString.fromText(comment.body),
    CreationDate: PDFString.fromDate(new Date(comment.createdAt)),
    M: PDFString.fromDate(new Date(comment.editedAt ?? comment.createdAt)),
  };
}

/** Adds the thread's mark, its replies and, when it is resolved, its review state. */
export function addThreadAnnotations(
  t: TFunction<'viewer'>,
  page: PDFPage,
  pinFont: PDFFont,
  { mark, number, comments, isResolved }: MarkedThread,
): void {
  const { context } = page.doc;
  const space = getPageSpace(page);
  const [firstComment, ...replies] = comments;
  const color = colorToComponents(toPdfColor(mark.color));
  const markEntries =
    mark.kind === 'point'
      ? getNoteEntries(pinFont, space, mark, String(number))
      : getShapeEntries(context, space, mark);
  const markReference = addAnnotation(page, {
    ...markEntries,
    ...getCommentEntries(t, firstComment),
    C: color,
    Subj: PDFHexString.fromText(t('threads.thread', { number })),
  });

  const replyEntries = {
    Subtype: 'Text',
    IRT: markReference,
    Rect: markEntries.Rect,
    C: color,
    // Without an appearance, some readers draw an icon over the mark for each reply.
    AP: {
      N: context.register(context.formXObject([], { BBox: [0, 0, 1, 1] })),
    },
  };
  for (const reply of replies) {
    addAnnotation(page, { ...replyEntries, ...getCommentEntries(t, reply) });
  }
  if (isResolved) {
    addAnnotation(page, {
      ...replyEntries,
      F: ANNOTATION_FLAGS.hidden,
      T: PDFHexString.fromText(t('owner', { ns: 'common' })),
      Contents: PDFHexString.fromText(t('threads.resolved')),
      StateModel: PDFString.of('Review'),
      State: PDFString.of('Completed'),
    });
  }
}
