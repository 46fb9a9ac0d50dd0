import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDisplayedPage } from './PageContext';

/** Covers the page. Children positioned in percentages follow it and keep their own size. */
export default function PageOverlay({
  style,
  ...props
}: ViewProps): ReactElement {
  const { frame } = useDisplayedPage();

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = frame.get();
    return { left: x, top: y, width: w, height: h };
  });

  return (
    <Animated.View style={[styles.overlay, style, animatedStyle]} {...props} />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
});
