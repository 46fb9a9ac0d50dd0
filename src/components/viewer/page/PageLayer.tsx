import type { PropsWithChildren, ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  FULL_PAGE_RECT,
  snapRectToPixels,
  toScreenRect,
} from '../../../../core/geometry/coordinates';
import type { Rect, Size } from '../../../../core/geometry/types';
import { useDisplayedPage } from './PageContext';

interface PageLayerProps extends PropsWithChildren {
  /** The normalized area that the layer covers. Defaults to the whole page. */
  rect?: Rect;
  /** The pixel size of its image, so that iOS decodes every pixel. Defaults to the page's. */
  size?: Size;
}

/** Scales its children with the page. Only its transform changes, so images are decoded once. */
export default function PageLayer({
  rect = FULL_PAGE_RECT,
  size,
  children,
}: PageLayerProps): ReactElement {
  const { page, frame } = useDisplayedPage();
  const { width, height } = size ?? page;
  const pixelRatio = PixelRatio.get();

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = snapRectToPixels(
      toScreenRect(rect, frame.get()),
      pixelRatio,
    );
    return {
      transform: [
        // A view scales about its center.
        { translateX: x + (w - width) / 2 },
        { translateY: y + (h - height) / 2 },
        { scaleX: w / width },
        { scaleY: h / height },
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, { width, height }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
