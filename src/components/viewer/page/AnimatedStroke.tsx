import type { ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import {
  MARK_OUTLINE_COLOR,
  MARK_OUTLINE_WIDTH,
  MARK_STROKE_WIDTH,
} from '../../../../core/geometry/markPaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedStrokeProps {
  /** Path data in screen points. */
  path: DerivedValue<string>;
  color: string;
}

export default function AnimatedStroke({
  path,
  color,
}: AnimatedStrokeProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));

  return (
    <>
      <AnimatedPath
        animatedProps={animatedProps}
        stroke={MARK_OUTLINE_COLOR}
        strokeWidth={MARK_OUTLINE_WIDTH}
      />
      <AnimatedPath
        animatedProps={animatedProps}
        stroke={color}
        strokeWidth={MARK_STROKE_WIDTH}
      />
    </>
  );
}
