import { useCallback, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { MarkShape } from '../../../core/records/feedback';
import type { Page } from '../../../core/records/proofs';
import {
  useActiveTool,
  useDraftDispatch,
  useDraftMark,
  useDraftValue,
} from '../../hooks/viewer/useDraft';
import { useMarkFocus } from '../../hooks/viewer/useMarkFocus';
import type { ViewerState } from '../../hooks/viewer/useViewerState';
import { commonStyles } from '../commonStyles';
import MarkStrokes from './page/MarkStrokes';
import PageOverlay from './page/PageOverlay';
import Pin from './page/Pin';
import ZoomablePage from './page/ZoomablePage';
import PageMarks from './PageMarks';
import ToolHint from './ToolHint';

interface AnnotatedPageProps {
  page: Page;
  viewer: ViewerState;
  areMarksHidden: boolean;
}

export default function AnnotatedPage({
  page,
  viewer,
  areMarksHidden,
}: AnnotatedPageProps): ReactElement {
  const { selectedThread, selection, showThread } = viewer;
  const dispatch = useDraftDispatch();
  const tool = useActiveTool();
  const color = useDraftValue(draft => draft.color);
  const draftMark = useDraftMark();
  const pageDraftMark = draftMark?.pageIndex === page.index ? draftMark : null;
  const focus = useMarkFocus(
    selectedThread ? selectedThread.mark : pageDraftMark,
    selection?.focusMode ?? 'reveal',
  );
  const revealThread = useCallback(
    (threadId: string) => showThread(threadId, 'reveal'),
    [showThread],
  );

  function addDraftMark(shape: MarkShape): void {
    dispatch({ type: 'draw-mark', shape, pageIndex: page.index });
    viewer.closePanel();
  }

  return (
    <View
      onTouchEnd={tool ? undefined : () => Keyboard.dismiss()}
      style={commonStyles.fill}
    >
      <ZoomablePage
        page={page}
        focus={focus}
        drawing={tool && { tool, color, onDraw: addDraftMark }}
        onSwipe={pageOffset => viewer.showPage(page.index + pageOffset)}
      >
        {!areMarksHidden && (
          <PageMarks
            threads={viewer.threads}
            filter={viewer.filter}
            selectedThread={selectedThread}
            onSelect={tool ? undefined : revealThread}
          />
        )}
        {pageDraftMark && (
          <>
            <MarkStrokes marks={[pageDraftMark]} />
            <PageOverlay>
              <Pin mark={pageDraftMark} number={null} />
            </PageOverlay>
          </>
        )}
      </ZoomablePage>
      {tool && !draftMark && <ToolHint tool={tool} />}
    </View>
  );
}
