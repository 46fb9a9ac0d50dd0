import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPinAnchor } from '../../../core/geometry/markShapes';
import type { ReviewPage } from '../../../core/records/review';
import {
  filterThreads,
  findThread,
  getPageThreads,
  type Thread,
} from '../../../core/threads/threads';
import { useViewStore } from '../review/viewStore';
import { openThread } from '../threads/panelFocus';
import { useViewport } from '../zoom/viewportContext';
import { PageStrokes } from './PageStrokes';
import { getPinStyle } from './pinStyle';

interface MarkLayerProps {
  page: ReviewPage;
  threads: Thread[];
}

export const MarkLayer = memo(function MarkLayer({
  page,
  threads,
}: MarkLayerProps): ReactNode {
  const { t } = useTranslation('viewer');
  const viewport = useViewport();
  const filter = useViewStore(view => view.threadFilter);
  const selectedThreadId = useViewStore(view => view.selectedThreadId);
  const areMarksHidden = useViewStore(view => view.areMarksHidden);
  if (areMarksHidden) {
    return null;
  }

  const pageThreads = getPageThreads(
    filterThreads(threads, filter),
    page.index,
  );
  const selectedThread = findThread(pageThreads, selectedThreadId);
  return (
    <>
      <PageStrokes page={page} threads={pageThreads} />
      {pageThreads.map(thread => (
        <button
          key={thread.id}
          type="button"
          className="pin page-pin"
          style={getPinStyle(thread.mark)}
          aria-label={t('threads.thread', { number: thread.number })}
          aria-current={thread === selectedThread}
          data-resolved={thread.isResolved}
          onClick={() => openThread(thread.id)}
          onKeyUp={() => viewport.panToPoint(getPinAnchor(thread.mark))}
        >
          {thread.number}
        </button>
      ))}
    </>
  );
});
