import fc from 'fast-check';
import {
  EMPTY_DRAFT,
  getDraftMark,
  MARK_KINDS,
  reduceDraft,
  type DraftAction,
} from '../../../core/drafts/draft';
import { markColors } from '../../../core/theme';
import { createPointArbitrary } from '../geometry/arbitraries';

fc.configureGlobal({ seed: 1 });

const drawPoint: DraftAction = {
  type: 'draw-mark',
  pageIndex: 0,
  shape: { kind: 'point', geometry: { x: 0.5, y: 0.5 } },
};

const actionArbitrary = fc.oneof<fc.Arbitrary<DraftAction>[]>(
  fc
    .constantFrom(null, ...MARK_KINDS)
    .map(tool => ({ type: 'select-tool', tool })),
  fc
    .constantFrom(...Object.values(markColors))
    .map(color => ({ type: 'select-color', color })),
  createPointArbitrary(0, 1).map(({ x, y }) => ({
    ...drawPoint,
    shape: { kind: 'point', geometry: { x, y } },
  })),
  fc.string().map(text => ({ type: 'set-text', text })),
  fc
    .string()
    .map(text => ({ type: 'set-reply-text', threadId: 'thread', text })),
  fc
    .string()
    .map(text => ({ type: 'set-edit', edit: { commentId: 'comment', text } })),
  fc.constantFrom({ type: 'undo-mark' }, { type: 'clear' }),
);

function buildDraft(actions: DraftAction[]) {
  return actions.reduce(reduceDraft, { ...EMPTY_DRAFT, versionId: 'v1' });
}

const draftArbitrary = fc.array(actionArbitrary).map(buildDraft);

it('restores the previous draft when a mark is undone', () => {
  fc.assert(
    fc.property(draftArbitrary, draft => {
      expect(
        reduceDraft(reduceDraft(draft, drawPoint), { type: 'undo-mark' }),
      ).toEqual(draft);
    }),
  );
});

it('gives the mark the selected color, whichever came first', () => {
  fc.assert(
    fc.property(draftArbitrary, draft => {
      fc.pre(getDraftMark(draft) !== null);
      expect(getDraftMark(draft)?.color).toBe(draft.color);
    }),
  );
});

it('survives JSON serialization', () => {
  fc.assert(
    fc.property(draftArbitrary, draft => {
      expect(JSON.parse(JSON.stringify(draft))).toEqual(draft);
    }),
  );
});

it('keeps an unsent reply when the new comment is cleared', () => {
  const draft = buildDraft([
    drawPoint,
    { type: 'set-text', text: 'Sent' },
    { type: 'set-reply-text', threadId: 'thread', text: 'Unsent' },
    { type: 'clear' },
  ]);
  expect(draft).toMatchObject({
    text: '',
    markHistory: [],
    replyTextsByThreadId: { thread: 'Unsent' },
  });
});

describe('on a new version', () => {
  const setVersion: DraftAction = { type: 'set-version', versionId: 'v2' };

  it('keeps all typed text', () => {
    fc.assert(
      fc.property(draftArbitrary, draft => {
        const { text } = reduceDraft(draft, setVersion);
        expect(text).toContain(draft.text);
        expect(text).toContain(draft.replyTextsByThreadId.thread ?? '');
        expect(text).toContain(draft.edit?.text ?? '');
      }),
    );
  });

  it('drops the mark, which was drawn on other artwork', () => {
    expect(getDraftMark(buildDraft([drawPoint, setVersion]))).toBeNull();
  });

  it('ignores a repeated version id', () => {
    const draft = buildDraft([setVersion, drawPoint]);
    expect(reduceDraft(draft, setVersion)).toBe(draft);
  });
});
