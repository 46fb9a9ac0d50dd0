import { useEffect } from 'react';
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
  type PageLayout,
} from '../../../core/geometry/camera';
import type { Rect } from '../../../core/geometry/types';
import { ZOOM_DURATION_MS, type Zoom } from './useZoom';

const RESIZE_DURATION_MS = 200;

/** Applied whenever its identity or the viewport changes. */
export interface PageFocus {
  /** Normalized to 0–1. */
  rect: Rect;
  /** `reveal` keeps the zoom, and pans only if `rect` is out of view. */
  mode: 'zoom' | 'reveal';
}

/** The page's rectangle on screen, kept on `focus` while a sheet or the keyboard opens. */
export function usePageFrame(
  { camera, getCamera, animateCamera }: Zoom,
  layout: PageLayout,
  focus: PageFocus | null,
): DerivedValue<Rect> {
  const { page, viewport } = layout;
  const animatedViewport = useSharedValue({ ...viewport });

  useEffect(() => {
    animatedViewport.set(
      withTiming({ ...viewport }, { duration: RESIZE_DURATION_MS }),
    );
  }, [animatedViewport, viewport]);

  useEffect(() => {
    if (!focus) {
      return;
    }
    scheduleOnUI(() => {
      const target =
        focus.mode === 'zoom'
          ? getRectCamera(focus.rect, layout)
          : getRevealCamera(focus.rect, layout, getCamera());
      animateCamera(target, ZOOM_DURATION_MS);
    });
  }, [animateCamera, focus, getCamera, layout]);

  return useDerivedValue(() => {
    const currentLayout = { page, viewport: animatedViewport.get() };
    return getPageFrame(
      clampCamera(camera.get(), currentLayout),
      currentLayout,
    );
  });
}
