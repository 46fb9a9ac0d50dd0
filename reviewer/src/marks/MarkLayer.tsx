import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ReviewPage } from '../../../core/records/review';
import {
  filterThreads,
  getPageThreads,
  type Thread,
} from '../../../core/threads/threads';
import { useViewStore } from '../review/viewStore';
import { useViewport } from '../zoom/viewportContext';
import { MarkCanvas } from './MarkCanvas';
import { MarkElements } from './MarkElements';

/** Laying out more marks than this misses frames, so a canvas replaces them while the page moves. */
const MAX_MOVING_ELEMENT_MARKS = 100;

interface MarkLayerProps {
  page: ReviewPage;
  threads: Thread[];
}

export function MarkLayer({ page, threads }: MarkLayerProps): ReactNode {
  const filter = useViewStore(view => view.threadFilter);
  const areMarksHidden = useViewStore(view => view.areMarksHidden);
  const pageThreads = useMemo(
    () => getPageThreads(filterThreads(threads, filter), page.index),
    [threads, filter, page.index],
  );
  const usesCanvas = useStore(
    useViewport().state,
    ({ isMoving }) => isMoving && pageThreads.length > MAX_MOVING_ELEMENT_MARKS,
  );

  if (areMarksHidden) {
    return null;
  }
  return (
    <div className="mark-layer" data-suspended={usesCanvas}>
      <MarkElements page={page} threads={pageThreads} />
      {usesCanvas && <MarkCanvas page={page} threads={pageThreads} />}
    </div>
  );
}
