import { memo, type ReactElement } from 'react';
import {
  filterThreads,
  getPageThreads,
  type Thread,
  type ThreadFilter,
} from '../../../core/threads/threads';
import MarkStrokes from './page/MarkStrokes';
import { useDisplayedPage } from './page/PageContext';
import PageOverlay from './page/PageOverlay';
import ThreadPin from './ThreadPin';

interface PageMarksProps {
  threads: Thread[];
  filter: ThreadFilter;
  /** Drawn on top, whatever the filter. */
  selectedThread: Thread | undefined;
  /** Omitted while a tool is active, so that a mark can be drawn over a pin. */
  onSelect: ((threadId: string) => void) | undefined;
}

function PageMarks({
  threads,
  filter,
  selectedThread,
  onSelect,
}: PageMarksProps): ReactElement {
  const pageIndex = useDisplayedPage().page.index;
  const highlightedThreads = getPageThreads(
    selectedThread ? [selectedThread] : [],
    pageIndex,
  );
  const otherThreads = getPageThreads(
    filterThreads(threads, filter),
    pageIndex,
  ).filter(thread => thread !== selectedThread);
  const hasHighlight = highlightedThreads.length > 0;

  return (
    <>
      <MarkStrokes
        marks={otherThreads.map(thread => thread.mark)}
        isDimmed={hasHighlight}
      />
      <MarkStrokes marks={highlightedThreads.map(thread => thread.mark)} />
      <PageOverlay>
        {[...otherThreads, ...highlightedThreads].map(thread => (
          <ThreadPin
            key={thread.id}
            threadId={thread.id}
            number={thread.number}
            mark={thread.mark}
            isDimmed={
              thread !== selectedThread && (hasHighlight || thread.isResolved)
            }
            onSelect={onSelect}
          />
        ))}
      </PageOverlay>
    </>
  );
}

export default memo(PageMarks);
