import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { toScreenRect } from '../../../../core/geometry/coordinates';
import type { Rect } from '../../../../core/geometry/types';
import Checkerboard from '../../Checkerboard';
import { useDisplayedPage } from './PageContext';

interface TransparencyBackdropProps {
  /** The normalized area to cover. */
  rect: Rect;
}

/** Clips a viewport-sized checkerboard, because Android allocates a bitmap of an SVG's size. */
export default function TransparencyBackdrop({
  rect,
}: TransparencyBackdropProps): ReactElement {
  const { frame, viewport } = useDisplayedPage();

  const clipStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = toScreenRect(rect, frame.get());
    return { left: x, top: y, width: w, height: h };
  });
  const contentStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenRect(rect, frame.get());
    return { transform: [{ translateX: -x }, { translateY: -y }] };
  });

  return (
    <Animated.View
      testID="transparency-backdrop"
      style={[styles.clip, clipStyle]}
    >
      <Animated.View style={[viewport, contentStyle]}>
        <Checkerboard />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
