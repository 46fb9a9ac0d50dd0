import { memo, type ReactNode } from 'react';
import {
  getArrowheadPath,
  getStrokePath,
  MARK_OUTLINE_COLOR,
  MARK_OUTLINE_WIDTH,
  MARK_STROKE_WIDTH,
} from '../../../core/geometry/markPaths';
import type { Size } from '../../../core/geometry/types';
import type { MarkShape } from '../../../core/records/feedback';
import './marks.css';

interface OutlinedPathProps {
  path: string;
  color: string;
}

function OutlinedPath({ path, color }: OutlinedPathProps): ReactNode {
  return (
    <>
      <path
        d={path}
        stroke={MARK_OUTLINE_COLOR}
        strokeWidth={MARK_OUTLINE_WIDTH}
      />
      <path d={path} stroke={color} strokeWidth={MARK_STROKE_WIDTH} />
    </>
  );
}

interface MarkStrokeProps {
  mark: MarkShape & { color: string };
  page: Size;
}

/** Drawn in pixels around the tip, so that it keeps its size at every zoom. */
function Arrowhead({ mark, page }: MarkStrokeProps): ReactNode {
  if (mark.kind !== 'arrow') {
    return null;
  }
  const { x2, y2 } = mark.geometry;
  const { width: w, height: h } = page;
  const path = getArrowheadPath(mark, { x: -x2 * w, y: -y2 * h, w, h });
  return (
    <svg x={`${100 * x2}%`} y={`${100 * y2}%`}>
      <OutlinedPath path={path} color={mark.color} />
    </svg>
  );
}

/** Must be inside an `<svg className="mark-strokes">` that covers the page. */
export const MarkStroke = memo(function MarkStroke({
  mark,
  page,
}: MarkStrokeProps): ReactNode {
  const { width: w, height: h } = page;
  const path = getStrokePath(mark, { x: 0, y: 0, w, h });
  return (
    path && (
      <>
        <svg
          viewBox={`0 0 ${w} ${h}`}
          preserveAspectRatio="none"
          data-mark-kind={mark.kind}
        >
          <OutlinedPath path={path} color={mark.color} />
        </svg>
        <Arrowhead mark={mark} page={page} />
      </>
    )
  );
});
