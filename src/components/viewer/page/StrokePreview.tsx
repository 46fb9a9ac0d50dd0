import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { getMarkPath } from '../../../../core/geometry/markPaths';
import { buildPreviewShape } from '../../../../core/geometry/markShapes';
import type { Point } from '../../../../core/geometry/types';
import type { MarkKind } from '../../../../core/records/feedback';
import AnimatedStroke from './AnimatedStroke';
import MarkCanvas from './MarkCanvas';
import { useDisplayedPage } from './PageContext';

interface StrokePreviewProps {
  tool: MarkKind;
  color: string;
  strokePoints: SharedValue<Point[]>;
}

export default function StrokePreview({
  tool,
  color,
  strokePoints,
}: StrokePreviewProps): ReactElement {
  const { frame } = useDisplayedPage();

  const path = useDerivedValue(() => {
    const points = strokePoints.get();
    return points.length > 1
      ? getMarkPath(buildPreviewShape(tool, points), frame.get())
      : '';
  });

  return (
    <MarkCanvas>
      <AnimatedStroke path={path} color={color} />
    </MarkCanvas>
  );
}
