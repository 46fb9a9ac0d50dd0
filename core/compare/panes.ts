import { FULL_PAGE_RECT } from '../geometry/coordinates';
import type { Rect, Size } from '../geometry/types';
import type { PageComparison } from '../records/comparisons';
import type { CompareMode, CompareState } from './compareState';
import { getOutlineRect, normalizeRect } from './rects';

export const MASK_OPACITY = 0.55;

export interface NumberedRegion {
  /** Normalized to the pane's page. */
  rect: Rect;
  number: number;
  isSelected: boolean;
}

/** What one side of the comparison shows. */
export interface PaneContent<Page> {
  versionNumber: number;
  /** Undefined when this version lacks the page. */
  page: Page | undefined;
  regions: NumberedRegion[];
  maskKey: string | null;
}

export type Panes<Page> = Record<'paneA' | 'paneB', PaneContent<Page>>;

export function buildPanes<Page extends Size>(
  { pair, mode, position }: CompareState,
  pagesA: readonly Page[],
  pagesB: readonly Page[],
  comparison: PageComparison | undefined,
): Panes<Page> {
  const {
    regions = [],
    boundsOfA = FULL_PAGE_RECT,
    maskKey = null,
  } = comparison ?? {};

  function buildPane(
    versionNumber: number,
    page: Page | undefined,
    bounds: Rect,
  ): PaneContent<Page> {
    const outlines = page
      ? regions.map(region =>
          getOutlineRect(normalizeRect(region, bounds), page),
        )
      : [];
    return {
      versionNumber,
      page,
      regions: outlines.map((rect, index) => ({
        rect,
        number: index + 1,
        isSelected: index === position.regionIndex,
      })),
      maskKey: null,
    };
  }

  const { pageIndex } = position;
  return {
    paneA: buildPane(pair.versionA.number, pagesA[pageIndex], boundsOfA),
    paneB: {
      ...buildPane(pair.versionB.number, pagesB[pageIndex], FULL_PAGE_RECT),
      maskKey: mode === 'highlight' ? maskKey : null,
    },
  };
}

/** Highlight mode shows A only while flipped, or for a page that B lacks. */
export function isPaneAVisible(
  mode: CompareMode,
  { paneA, paneB }: Panes<unknown>,
  isFlipped: boolean,
): boolean {
  return (
    mode === 'sideBySide' || !paneB.page || (isFlipped && Boolean(paneA.page))
  );
}
