import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPinAnchor } from '../../../core/geometry/markShapes';
import type { Size } from '../../../core/geometry/types';
import { findThread, type MarkedThread } from '../../../core/threads/threads';
import { useViewStore } from '../review/viewStore';
import { openThread } from '../threads/panelFocus';
import { useViewport } from '../zoom/viewportContext';
import { MarkStroke } from './MarkStroke';
import { getPinStyle } from './pinStyle';

interface MarkElementsProps {
  page: Size;
  threads: MarkedThread[];
}

export const MarkElements = memo(function MarkElements({
  page,
  threads,
}: MarkElementsProps): ReactNode {
  const { t } = useTranslation('viewer');
  const viewport = useViewport();
  const selectedThread = useViewStore(view =>
    findThread(threads, view.selectedThreadId),
  );

  return (
    <>
      <svg className="mark-strokes" aria-hidden>
        {threads.map(({ id, mark, isResolved }) => (
          <g key={id} data-resolved={isResolved}>
            <MarkStroke mark={mark} page={page} />
          </g>
        ))}
      </svg>
      {threads.map(thread => (
        <button
          key={thread.id}
          type="button"
          className="pin page-pin"
          style={getPinStyle(thread.mark)}
          aria-label={t('threads.thread', { number: thread.number })}
          aria-current={thread === selectedThread}
          data-resolved={thread.isResolved}
          onClick={() => openThread(thread.id)}
          onKeyUp={({ key }) =>
            key === 'Tab' && viewport.panToPoint(getPinAnchor(thread.mark))
          }
        >
          {thread.number}
        </button>
      ))}
    </>
  );
});
