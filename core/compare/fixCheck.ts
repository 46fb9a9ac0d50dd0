import { sortBy } from 'es-toolkit';
import { FULL_PAGE_RECT, toScreenRect } from '../geometry/coordinates';
import { getMarkBounds } from '../geometry/markShapes';
import type { Rect, Size } from '../geometry/types';
import type { ChangeRegion, PageComparison } from '../records/comparisons';
import type { Mark, MarkKind } from '../records/feedback';
import { colors } from '../theme';
import type { Thread } from '../threads/threads';
import type { Comparisons } from './comparisonQuery';
import { buildCropPair, type AlignedPages, type CropPair } from './crops';
import { doRectsIntersect, expandOnPage } from './rects';

/** How far from a mark a change still counts as marked, as a fraction of the page's long edge. */
const MARK_MARGINS: Record<MarkKind, number> = {
  point: 0.03,
  arrow: 0.03,
  freehand: 0.012,
  box: 0.004,
};

export type RequestOutcome = 'changed' | 'unchanged' | 'unmarked' | 'pending';

/** `changed` is not green, because a change is not necessarily correct. */
export const OUTCOME_COLORS: Record<RequestOutcome, string> = {
  changed: colors.diffHighlight,
  unchanged: colors.warning,
  unmarked: colors.textOnRaised,
  pending: colors.textOnRaised,
};

export interface CheckedRequest<Page> {
  id: string;
  thread: Thread;
  outcome: RequestOutcome;
  /** The changes in the thread's marked area. */
  regions: ChangeRegion[];
  crops: CropPair<Page> | null;
}

export interface UnrequestedChange<Page> {
  id: string;
  comparison: PageComparison;
  /** Null for a page that was added, removed, moved or resized. */
  regionIndex: number | null;
  crops: CropPair<Page>;
}

export interface FixCheck<Page> {
  requests: CheckedRequest<Page>[];
  unrequestedChanges: UnrequestedChange<Page>[];
}

export interface FixCheckInput<Page> {
  /** The threads of version A. */
  threads: readonly Thread[];
  pagesA: readonly Page[];
  pagesB: readonly Page[];
  comparisons: Comparisons;
}

function alignPages<Page>(
  { pagesA, pagesB, comparisons }: FixCheckInput<Page>,
  pageIndex: number,
): AlignedPages<Page> {
  const boundsOfA = comparisons.get(pageIndex)?.boundsOfA ?? FULL_PAGE_RECT;
  return { pageA: pagesA[pageIndex], pageB: pagesB[pageIndex], boundsOfA };
}

/** An arrow refers to what its head points at, not to what its shaft crosses. */
function getMarkedRect(mark: Mark, page: Size): Rect {
  const bounds =
    mark.kind === 'arrow'
      ? { x: mark.geometry.x2, y: mark.geometry.y2, w: 0, h: 0 }
      : getMarkBounds(mark);
  return expandOnPage(bounds, page, MARK_MARGINS[mark.kind]);
}

function checkRequest<Page extends Size>(
  input: FixCheckInput<Page>,
  thread: Thread,
): CheckedRequest<Page> {
  const { id, mark } = thread;
  if (!mark) {
    return { id, thread, outcome: 'unmarked', regions: [], crops: null };
  }
  const pages = alignPages(input, mark.pageIndex);
  const comparison = input.comparisons.get(mark.pageIndex);
  if (!comparison || !pages.pageA) {
    return { id, thread, outcome: 'pending', regions: [], crops: null };
  }
  const markedRect = toScreenRect(
    getMarkedRect(mark, pages.pageA),
    pages.boundsOfA,
  );
  const regions = comparison.regions.filter(region =>
    region.strips.some(strip => doRectsIntersect(strip, markedRect)),
  );
  const isChanged = regions.length > 0 || comparison.status === 'removed';
  return {
    id,
    thread,
    outcome: isChanged ? 'changed' : 'unchanged',
    regions,
    crops: buildCropPair(pages, markedRect, regions, { ...thread, mark }),
  };
}

function listUnrequestedChanges<Page extends Size>(
  input: FixCheckInput<Page>,
  comparison: PageComparison,
  requests: CheckedRequest<Page>[],
): UnrequestedChange<Page>[] {
  const { pageIndex, status, regions, shift, resize } = comparison;
  const pages = alignPages(input, pageIndex);
  const requestedRegions = new Set(
    requests.flatMap(request => request.regions),
  );
  const regionChanges = regions
    .map((region, regionIndex) => ({
      id: `${pageIndex}/${regionIndex}`,
      comparison,
      regionIndex,
      crops: buildCropPair(pages, region, [region]),
    }))
    .filter(({ regionIndex }) => !requestedRegions.has(regions[regionIndex]));
  // A single mark does not account for a change to the whole page.
  if (status === 'added' || status === 'removed' || shift || resize) {
    const crops = buildCropPair(pages, FULL_PAGE_RECT, []);
    return [
      { id: String(pageIndex), comparison, regionIndex: null, crops },
      ...regionChanges,
    ];
  }
  return regionChanges;
}

export function buildFixCheck<Page extends Size>(
  input: FixCheckInput<Page>,
): FixCheck<Page> {
  const requests = input.threads.map(thread => checkRequest(input, thread));
  const unrequestedChanges = sortBy(
    [...input.comparisons.values()],
    ['pageIndex'],
  ).flatMap(comparison => listUnrequestedChanges(input, comparison, requests));
  return { requests, unrequestedChanges };
}
