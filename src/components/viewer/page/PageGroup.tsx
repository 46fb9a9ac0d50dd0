import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G } from 'react-native-svg';
import { useDisplayedPage } from './PageContext';

const AnimatedGroup = Animated.createAnimatedComponent(G);

interface PageGroupProps extends PropsWithChildren {
  /** In screen points, at every zoom. */
  strokeWidth: number;
}

/** An SVG group whose units are the pixels of the page's base image. */
export default function PageGroup({
  strokeWidth,
  children,
}: PageGroupProps): ReactElement {
  const { page, frame } = useDisplayedPage();
  const imageWidth = page.width;

  const animatedProps = useAnimatedProps(() => {
    const { x, y, w } = frame.get();
    const scale = w / imageWidth;
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale }],
      // Not `vectorEffect`: on iOS it leaks a copy of the path on every draw.
      strokeWidth: strokeWidth / scale,
    };
  });

  return (
    <AnimatedGroup animatedProps={animatedProps}>{children}</AnimatedGroup>
  );
}
