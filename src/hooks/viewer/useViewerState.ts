import { useCallback, useEffect, useState } from 'react';
import { clamp } from '../../../core/geometry/coordinates';
import {
  findThread,
  type Thread,
  type ThreadFilter,
} from '../../../core/threads/threads';
import { useViewedVersion } from '../../components/viewer/ViewerContext';
import { useDraftDispatch, useDraftMark } from './useDraft';
import type { PageFocus } from './usePageFrame';
import { useThreads, type VersionThreads } from './useThreads';

interface ThreadSelection {
  threadId: string;
  focusMode: PageFocus['mode'];
}

export interface InitialLocation {
  pageIndex?: number;
  threadId?: string;
}

export interface ViewerState extends VersionThreads {
  pageIndex: number;
  selection: ThreadSelection | null;
  selectedThread: Thread | undefined;
  filter: ThreadFilter;
  /** Ignored on a wide screen, where the panel is always shown. */
  isPanelOpen: boolean;
  setFilter: (filter: ThreadFilter) => void;
  showPage: (pageIndex: number) => void;
  showThread: (threadId: string, focusMode: PageFocus['mode']) => void;
  showThreadList: () => void;
  closePanel: () => void;
}

export function useViewerState(
  pageCount: number,
  initial: InitialLocation,
): ViewerState {
  const { version, permissions } = useViewedVersion();
  const versionThreads = useThreads(version.id);
  const dispatch = useDraftDispatch();
  const draftMark = useDraftMark();
  const [requestedPageIndex, setRequestedPageIndex] = useState(
    draftMark?.pageIndex ?? (initial.pageIndex || 0),
  );
  const [selection, setSelection] = useState<ThreadSelection | null>(
    initial.threadId ? { threadId: initial.threadId, focusMode: 'zoom' } : null,
  );
  const [isPanelOpen, setIsPanelOpen] = useState(selection !== null);
  const [filter, setFilter] = useState<ThreadFilter>(
    permissions.isLatestVersion ? 'open' : 'all',
  );

  // The selected thread decides the page, even if its mark arrives after the selection.
  const selectedThread = findThread(
    versionThreads.threads,
    selection?.threadId ?? null,
  );
  if (
    selectedThread?.mark &&
    selectedThread.mark.pageIndex !== requestedPageIndex
  ) {
    setRequestedPageIndex(selectedThread.mark.pageIndex);
  }

  const isSelectionDeleted =
    !selectedThread && versionThreads.unloadedQueries.length === 0;
  useEffect(() => {
    if (selection && isSelectionDeleted) {
      dispatch({ type: 'detach-reply', threadId: selection.threadId });
    }
  }, [dispatch, selection, isSelectionDeleted]);

  const showThread = useCallback<ViewerState['showThread']>(
    (threadId, focusMode) => {
      setSelection({ threadId, focusMode });
      setIsPanelOpen(true);
    },
    [],
  );

  const closePanel = useCallback(() => {
    setSelection(null);
    setIsPanelOpen(false);
  }, []);

  return {
    ...versionThreads,
    pageIndex: clamp(requestedPageIndex, 0, pageCount - 1),
    selection,
    selectedThread,
    filter,
    isPanelOpen,
    setFilter,
    showThread,
    closePanel,
    showPage: pageIndex => {
      setSelection(null);
      setRequestedPageIndex(pageIndex);
    },
    showThreadList: () => {
      setSelection(null);
      setIsPanelOpen(true);
    },
  };
}
