import { groupBy } from 'es-toolkit';
import { memo, useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import {
  getStrokePath,
  MARK_OUTLINE_COLOR,
  MARK_OUTLINE_WIDTH,
  MARK_STROKE_WIDTH,
} from '../../../../core/geometry/markPaths';
import type { Mark } from '../../../../core/records/feedback';
import Arrowheads from './Arrowheads';
import MarkCanvas from './MarkCanvas';
import { useDisplayedPage } from './PageContext';
import PageGroup from './PageGroup';

const DIMMED_OPACITY = 0.35;

interface MarkStrokesProps {
  marks: readonly Mark[];
  isDimmed?: boolean;
}

/** One path per color, so the number of native views does not grow with the marks. */
function MarkStrokes({
  marks,
  isDimmed = false,
}: MarkStrokesProps): ReactElement | null {
  const { width, height } = useDisplayedPage().page;

  const colorGroups = useMemo(() => {
    const imageFrame = { x: 0, y: 0, w: width, h: height };
    const strokedMarks = marks.filter(mark => mark.kind !== 'point');
    return Object.entries(groupBy(strokedMarks, mark => mark.color)).map(
      ([color, colorMarks]) => ({
        color,
        path: colorMarks.map(mark => getStrokePath(mark, imageFrame)).join(''),
        arrows: colorMarks.filter(mark => mark.kind === 'arrow'),
      }),
    );
  }, [marks, width, height]);

  if (colorGroups.length === 0) {
    return null;
  }
  return (
    <MarkCanvas>
      <G strokeOpacity={isDimmed ? DIMMED_OPACITY : 1}>
        <PageGroup strokeWidth={MARK_OUTLINE_WIDTH}>
          {colorGroups.map(({ color, path }) => (
            <Path key={color} d={path} stroke={MARK_OUTLINE_COLOR} />
          ))}
        </PageGroup>
        {colorGroups.map(
          ({ color, arrows }) =>
            arrows.length > 0 && (
              <Arrowheads key={color} arrows={arrows} color={color} />
            ),
        )}
        <PageGroup strokeWidth={MARK_STROKE_WIDTH}>
          {colorGroups.map(({ color, path }) => (
            <Path key={color} testID="mark-strokes" d={path} stroke={color} />
          ))}
        </PageGroup>
      </G>
    </MarkCanvas>
  );
}

export default memo(MarkStrokes);
