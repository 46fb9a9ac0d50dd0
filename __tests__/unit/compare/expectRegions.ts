import { doRectsIntersect, expandRect } from '../../../core/compare/rects';
import type { Rect } from '../../../core/geometry/types';

const MAX_OVERHANG = 0.02;

function isRegionOnEdit(region: Rect, edit: Rect) {
  const limit = expandRect(edit, MAX_OVERHANG, MAX_OVERHANG);
  return (
    doRectsIntersect(region, edit) &&
    region.x >= limit.x &&
    region.y >= limit.y &&
    region.x + region.w <= limit.x + limit.w &&
    region.y + region.h <= limit.y + limit.h
  );
}

export function expectRegionsToMatch(regions: Rect[], edits: Rect[]) {
  expect({
    missedEdits: edits.filter(
      edit => !regions.some(region => isRegionOnEdit(region, edit)),
    ),
    falsePositives: regions.filter(
      region => !edits.some(edit => isRegionOnEdit(region, edit)),
    ),
  }).toEqual({ missedEdits: [], falsePositives: [] });
}
