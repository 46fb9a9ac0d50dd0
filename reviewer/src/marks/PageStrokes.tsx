import { groupBy } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  getMarkPath,
  MARK_STROKE_WIDTH,
} from '../../../core/geometry/markPaths';
import type { Size } from '../../../core/geometry/types';
import type { MarkedThread } from '../../../core/threads/threads';
import { useViewport } from '../zoom/viewportContext';
import { MarkStroke } from './MarkStroke';

/** Beyond this, rasterizing every outlined, antialiased stroke takes longer than a frame. */
const MAX_DETAILED_MARKS_IN_MOTION = 100;

interface PageStrokesProps {
  page: Size;
  threads: MarkedThread[];
}

const DetailedStrokes = memo(function DetailedStrokes({
  page,
  threads,
}: PageStrokesProps): ReactNode {
  return threads.map(({ id, mark, isResolved }) => (
    <g key={id} data-resolved={isResolved}>
      <MarkStroke mark={mark} page={page} />
    </g>
  ));
});

/** One path per color, without outlines. */
function MergedStrokes({
  threads,
}: Pick<PageStrokesProps, 'threads'>): ReactNode {
  const { w, h } = useStore(useViewport().state, state => state.frame);
  const groups = groupBy(
    threads,
    ({ mark, isResolved }) => `${mark.color}:${isResolved}`,
  );
  return Object.entries(groups).map(([key, group]) => (
    <path
      key={key}
      d={group
        .map(({ mark }) => getMarkPath(mark, { x: 0, y: 0, w, h }))
        .join('')}
      stroke={group[0].mark.color}
      strokeWidth={MARK_STROKE_WIDTH}
      data-resolved={group[0].isResolved}
    />
  ));
}

export function PageStrokes({ page, threads }: PageStrokesProps): ReactNode {
  const isSimplified = useStore(
    useViewport().state,
    ({ isMoving }) => isMoving && threads.length > MAX_DETAILED_MARKS_IN_MOTION,
  );
  return (
    <>
      <svg
        className="mark-strokes"
        display={isSimplified ? 'none' : undefined}
        aria-hidden
      >
        <DetailedStrokes page={page} threads={threads} />
      </svg>
      {isSimplified && (
        <svg className="mark-strokes merged-strokes" aria-hidden>
          <MergedStrokes threads={threads} />
        </svg>
      )}
    </>
  );
}
