import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewVersion } from '../../../core/records/review';
import type { Thread } from '../../../core/threads/threads';
import { QueryStatus } from '../components/QueryStatus';
import { useDraftStore } from '../drafts/draftStore';
import { DrawingLayer } from '../marks/DrawingLayer';
import { MarkLayer } from '../marks/MarkLayer';
import {
  useVersionContentQuery,
  useVersionPages,
} from '../review/useVersionContent';
import { openPage, stageCameraStore, useViewStore } from '../review/viewStore';
import { ZoomablePage } from '../zoom/ZoomablePage';
import { ZoomControls } from '../zoom/ZoomControls';
import { PageCaption } from './PageCaption';
import { PageNavigation } from './PageNavigation';
import { PageStepper } from './PageStepper';
import './stage.css';

interface StageProps {
  version: ReviewVersion;
  threads: Thread[];
  canComment: boolean;
}

export function Stage({ version, threads, canComment }: StageProps): ReactNode {
  const { t } = useTranslation('viewer');
  const contentQuery = useVersionContentQuery(version.id);
  const pages = useVersionPages(version.id);
  const pageIndex = useViewStore(view => view.pageIndex);
  const focusRect = useViewStore(view => view.focusRect);
  const tool = useDraftStore(({ draft }) => (canComment ? draft.tool : null));
  const hasDraftMark = useDraftStore(
    ({ draft }) => draft.markHistory.length > 0,
  );

  const page = pages.at(pageIndex);
  if (!page) {
    return (
      <div className="stage">
        <QueryStatus query={contentQuery} />
      </div>
    );
  }

  function turnPage(offset: number): void {
    if (pages[pageIndex + offset]) {
      openPage(pageIndex + offset);
    }
  }

  return (
    <>
      <div className="stage">
        <ZoomablePage
          page={page}
          cameraStore={stageCameraStore}
          label={t('pages.position', {
            number: pageIndex + 1,
            total: pages.length,
          })}
          focusRect={focusRect}
          isDrawing={tool !== null}
          onTurnPage={turnPage}
          controls={<ZoomControls />}
        >
          <MarkLayer page={page} threads={threads} />
          {canComment && (
            <DrawingLayer
              page={page}
              tool={tool}
              threadNumber={threads.length + 1}
            />
          )}
        </ZoomablePage>
        {tool && !hasDraftMark && (
          <p className="tool-hint floating">{t(`toolHints.${tool}`)}</p>
        )}
        {pages.length > 1 && (
          <PageStepper
            pageIndex={pageIndex}
            pageCount={pages.length}
            onTurnPage={turnPage}
          />
        )}
      </div>
      <PageCaption page={page} version={version} />
      {pages.length > 1 && <PageNavigation pages={pages} threads={threads} />}
    </>
  );
}
