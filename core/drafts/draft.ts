import type { CommentTarget } from '../operations/comments';
import type { Mark, MarkKind, MarkShape } from '../records/feedback';
import { markColors } from '../theme';

export const MARK_KINDS = ['point', 'box', 'arrow', 'freehand'] as const;

export type MarkColorName = keyof typeof markColors;
export const MARK_COLOR_NAMES = Object.keys(markColors) as MarkColorName[];

const MAX_UNDO_STEPS = 20;

/** What one person has drawn or typed on a file but not sent. Serializable as JSON. */
export interface Draft {
  /** The version that `markHistory` was drawn on. */
  versionId: string | null;
  tool: MarkKind | null;
  color: string;
  /** A comment has one mark: the last. Undo restores the one that it replaced. */
  markHistory: Mark[];
  text: string;
  replyTextsByThreadId: Partial<Record<string, string>>;
  /** An unsaved change to a stored comment. */
  edit: { commentId: string; text: string } | null;
}

export type DraftAction =
  | { type: 'set-version'; versionId: string }
  | { type: 'select-tool'; tool: MarkKind | null }
  | { type: 'select-color'; color: string }
  | { type: 'draw-mark'; shape: MarkShape; pageIndex: number }
  | { type: 'undo-mark' }
  | { type: 'set-text'; text: string }
  /** Recovers the text of a comment that cannot be retried. */
  | { type: 'append-text'; text: string }
  | { type: 'set-reply-text'; threadId: string; text: string }
  /** Recovers the reply that was being typed when its thread was deleted. */
  | { type: 'detach-reply'; threadId: string }
  | { type: 'set-edit'; edit: Draft['edit'] }
  | { type: 'clear' };

export const EMPTY_DRAFT: Draft = {
  versionId: null,
  tool: null,
  color: markColors.red,
  markHistory: [],
  text: '',
  replyTextsByThreadId: {},
  edit: null,
};

export function getDraftMark(draft: Draft): Mark | null {
  return draft.markHistory.at(-1) ?? null;
}

export function hasDraftContent(draft: Draft): boolean {
  return (
    draft.text !== '' ||
    draft.edit !== null ||
    draft.markHistory.length > 0 ||
    Object.keys(draft.replyTextsByThreadId).length > 0
  );
}

export function getDraftTarget(draft: Draft): CommentTarget {
  const mark = getDraftMark(draft);
  return mark ? { type: 'mark', mark } : { type: 'file' };
}

function joinParagraphs(texts: (string | undefined)[]): string {
  return texts.filter(Boolean).join('\n\n');
}

/** Marks and threads belong to the previous version, so only the typed text carries over. */
function moveToVersion(draft: Draft, versionId: string): Draft {
  const texts = [
    draft.text,
    ...Object.values(draft.replyTextsByThreadId),
    draft.edit?.text,
  ];
  return {
    ...draft,
    versionId,
    markHistory: [],
    text: joinParagraphs(texts),
    replyTextsByThreadId: {},
    edit: null,
  };
}

function setReplyText(draft: Draft, threadId: string, text: string): Draft {
  const { [threadId]: previousText, ...otherTexts } =
    draft.replyTextsByThreadId;
  return {
    ...draft,
    replyTextsByThreadId:
      text === '' ? otherTexts : { ...otherTexts, [threadId]: text },
  };
}

export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  switch (action.type) {
    case 'set-version':
      return action.versionId === draft.versionId
        ? draft
        : moveToVersion(draft, action.versionId);
    case 'select-tool':
      return { ...draft, tool: action.tool };
    case 'select-color': {
      const { color } = action;
      const markHistory = draft.markHistory.map(mark => ({ ...mark, color }));
      return { ...draft, color, markHistory };
    }
    case 'draw-mark': {
      const { shape, pageIndex } = action;
      const mark = { ...shape, pageIndex, color: draft.color };
      const markHistory = [...draft.markHistory, mark].slice(-MAX_UNDO_STEPS);
      return { ...draft, markHistory };
    }
    case 'undo-mark':
      return { ...draft, markHistory: draft.markHistory.slice(0, -1) };
    case 'set-text':
      return { ...draft, text: action.text };
    case 'append-text':
      return { ...draft, text: joinParagraphs([draft.text, action.text]) };
    case 'set-reply-text':
      return setReplyText(draft, action.threadId, action.text);
    case 'detach-reply': {
      const replyText = draft.replyTextsByThreadId[action.threadId];
      const text = joinParagraphs([draft.text, replyText]);
      return { ...setReplyText(draft, action.threadId, ''), text };
    }
    case 'set-edit':
      return { ...draft, edit: action.edit };
    case 'clear':
      return { ...draft, tool: null, markHistory: [], text: '' };
  }
}
