import { clamp } from 'es-toolkit';
import { createPagePosition, type ComparePosition } from './changeNavigation';
import {
  getPairPageCount,
  selectVersion,
  type ComparedVersion,
  type PairSide,
  type VersionPair,
} from './versionPair';

export const COMPARE_MODES = ['highlight', 'sideBySide'] as const;
export type CompareMode = (typeof COMPARE_MODES)[number];

export interface CompareState<
  Version extends ComparedVersion = ComparedVersion,
> {
  pair: VersionPair<Version>;
  mode: CompareMode;
  position: ComparePosition;
}

export type CompareAction<Version extends ComparedVersion = never> =
  | { type: 'select-version'; side: PairSide; version: Version }
  | { type: 'set-mode'; mode: CompareMode }
  | { type: 'show-page'; pageIndex: number }
  | { type: 'show-change'; position: ComparePosition };

export function createCompareState<Version extends ComparedVersion>(
  pair: VersionPair<Version>,
): CompareState<Version> {
  return { pair, mode: 'highlight', position: createPagePosition(0) };
}

/** The panes change size with the mode, so a selected region needs zooming to again. */
function refocusRegion(position: ComparePosition): ComparePosition {
  return position.regionIndex === null
    ? position
    : { ...position, focusRect: { ...position.focusRect } };
}

function showPage<Version extends ComparedVersion>(
  state: CompareState<Version>,
  pageIndex: number,
): CompareState<Version> {
  const lastPageIndex = getPairPageCount(state.pair) - 1;
  return {
    ...state,
    position: createPagePosition(clamp(pageIndex, 0, lastPageIndex)),
  };
}

export function reduceCompareState<Version extends ComparedVersion>(
  state: CompareState<Version>,
  action: CompareAction<Version>,
): CompareState<Version> {
  switch (action.type) {
    case 'select-version': {
      const pair = selectVersion(state.pair, action.side, action.version);
      return showPage({ ...state, pair }, state.position.pageIndex);
    }
    case 'set-mode':
      return {
        ...state,
        mode: action.mode,
        position: refocusRegion(state.position),
      };
    case 'show-page':
      return showPage(state, action.pageIndex);
    case 'show-change':
      return { ...state, position: action.position };
  }
}
