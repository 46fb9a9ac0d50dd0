import type { ReactNode } from 'react';
import { getDraftMark } from '../../../core/drafts/draft';
import type { MarkKind } from '../../../core/records/feedback';
import type { ReviewPage } from '../../../core/records/review';
import { useDraftStore } from '../drafts/draftStore';
import { MarkStroke } from './MarkStroke';
import { getPinStyle, getPositionStyle } from './pinStyle';
import { useDrawing } from './useDrawing';

interface DrawingLayerProps {
  page: ReviewPage;
  tool: MarkKind | null;
  /** The number that the draft will have once it is sent. */
  threadNumber: number;
}

/** The mark being drawn, or else the draft's mark. */
export function DrawingLayer({
  page,
  tool,
  threadNumber,
}: DrawingLayerProps): ReactNode {
  const color = useDraftStore(({ draft }) => draft.color);
  const draftMark = useDraftStore(({ draft }) => getDraftMark(draft));
  const { previewShape, keyboardCursor } = useDrawing(tool, page.index);

  const mark = previewShape
    ? { ...previewShape, color, pageIndex: page.index }
    : draftMark;
  return (
    <div className="drawing-layer" aria-hidden>
      {mark?.pageIndex === page.index && (
        <>
          <svg className="mark-strokes">
            <MarkStroke mark={mark} page={page} />
          </svg>
          <span className="pin page-pin" style={getPinStyle(mark)}>
            {threadNumber}
          </span>
        </>
      )}
      {keyboardCursor && (
        <span
          className="keyboard-cursor"
          style={getPositionStyle(keyboardCursor)}
        />
      )}
    </div>
  );
}
