import { create } from 'zustand';
import { FIT_CAMERA } from '../../../core/geometry/camera';
import { getMarkBounds } from '../../../core/geometry/markShapes';
import type { Rect } from '../../../core/geometry/types';
import type { Verdict } from '../../../core/records/feedback';
import type { Thread, ThreadFilter } from '../../../core/threads/threads';
import { bootstrap } from '../api/bootstrap';
import { createCameraStore } from '../zoom/cameraStore';

export interface ViewState {
  /** Null until the file has a ready version. */
  versionId: string | null;
  pageIndex: number;
  focusRect: Rect | null;
  selectedThreadId: string | null;
  threadFilter: ThreadFilter;
  areMarksHidden: boolean;
  /** A wide window shows the whole panel whatever this value is. */
  panel: 'closed' | 'composer' | 'threads';
  /** The verdict whose confirmation dialog is open. */
  pendingVerdict: Verdict | null;
  comparison: 'compare' | 'fix-check' | null;
  hasNewVersionNotice: boolean;
}

export const useViewStore = create<ViewState>(() => ({
  versionId: bootstrap.snapshot.file.latestVersionId,
  pageIndex: 0,
  focusRect: null,
  selectedThreadId: null,
  threadFilter: 'all',
  areMarksHidden: false,
  panel: 'closed',
  pendingVerdict: null,
  comparison: null,
  hasNewVersionNotice: false,
}));

export function updateView(changes: Partial<ViewState>): void {
  useViewStore.setState(changes);
}

export const stageCameraStore = createCameraStore();

export function openPage(pageIndex: number): void {
  stageCameraStore.setCamera(FIT_CAMERA);
  updateView({ pageIndex, focusRect: null });
}

export function openVersion(versionId: string | null): void {
  openPage(0);
  updateView({
    versionId,
    selectedThreadId: null,
    pendingVerdict: null,
    comparison: null,
    hasNewVersionNotice: false,
  });
}

/** Selects the thread and zooms to its mark. */
export function revealThread({ id, mark }: Thread): void {
  updateView({ selectedThreadId: id });
  if (!mark) {
    return;
  }
  if (mark.pageIndex !== useViewStore.getState().pageIndex) {
    openPage(mark.pageIndex);
  }
  updateView({ focusRect: { ...getMarkBounds(mark) }, areMarksHidden: false });
}
