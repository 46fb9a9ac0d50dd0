import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { getArrowheadPath } from '../../../../core/geometry/markPaths';
import type { MarkShape } from '../../../../core/records/feedback';
import AnimatedStroke from './AnimatedStroke';
import { useDisplayedPage } from './PageContext';

interface ArrowheadsProps {
  arrows: readonly MarkShape[];
  color: string;
}

/** Computed in screen space on the UI thread, so that arrowheads keep their size. */
export default function Arrowheads({
  arrows,
  color,
}: ArrowheadsProps): ReactElement {
  const { frame } = useDisplayedPage();

  const path = useDerivedValue(() => {
    const currentFrame = frame.get();
    return arrows.map(arrow => getArrowheadPath(arrow, currentFrame)).join('');
  });

  return <AnimatedStroke path={path} color={color} />;
}
