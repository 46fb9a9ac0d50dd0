import { useEffect, useRef } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import {
  clampCamera,
  getPageFrame,
  getRectCamera,
  getRevealCamera,
  type Camera,
  type PageLayout,
} from '../../../core/geometry/camera';
import { resizeCamera } from '../../../core/geometry/cameraGestures';
import type { Rect } from '../../../core/geometry/types';
import { ZOOM_DURATION_MS, ZOOM_EASING, type Zoom } from './useZoom';

/** Applied whenever its identity or the viewport changes. */
export interface PageFocus {
  /** Normalized to 0–1. */
  rect: Rect;
  /** `reveal` moves the page only if `rect` is out of view. */
  mode: 'zoom' | 'reveal';
}

function getFocusCamera(
  { rect, mode }: PageFocus,
  layout: PageLayout,
  camera: Camera,
): Camera {
  'worklet';
  return mode === 'zoom'
    ? getRectCamera(rect, layout)
    : getRevealCamera(rect, layout, camera);
}

/** The page's rectangle on screen, kept on `focus` while a sheet or the keyboard opens. */
export function usePageFrame(
  { camera, getCamera, animateCamera }: Zoom,
  layout: PageLayout,
  focus: PageFocus | null,
): DerivedValue<Rect> {
  const { page } = layout;
  const animatedViewport = useSharedValue({ ...layout.viewport });
  const previousLayoutRef = useRef(layout);

  useEffect(() => {
    const previousLayout = previousLayoutRef.current;
    previousLayoutRef.current = layout;
    if (!focus && layout === previousLayout) {
      return;
    }
    scheduleOnUI(() => {
      const resized = resizeCamera(getCamera(), previousLayout, layout);
      animateCamera(
        focus ? getFocusCamera(focus, layout, resized) : resized,
        ZOOM_DURATION_MS,
      );
      animatedViewport.set(
        withTiming(
          { ...layout.viewport },
          { duration: ZOOM_DURATION_MS, easing: ZOOM_EASING },
        ),
      );
    });
  }, [animateCamera, animatedViewport, focus, getCamera, layout]);

  return useDerivedValue(() => {
    const currentLayout = { page, viewport: animatedViewport.get() };
    return getPageFrame(
      clampCamera(camera.get(), currentLayout),
      currentLayout,
    );
  });
}
