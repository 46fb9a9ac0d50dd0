import { useMemo } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {
  FIT_CAMERA,
  interpolateCamera,
  type Camera,
} from '../../../core/geometry/camera';

/** Zoom state on the UI thread. Its functions are worklets. */
export interface Zoom {
  camera: DerivedValue<Camera>;
  /** Unlike `camera`, includes changes made earlier in the same frame. */
  getCamera: () => Camera;
  setCamera: (camera: Camera) => void;
  animateCamera: (camera: Camera, durationMs: number) => void;
}

export const ZOOM_DURATION_MS = 280;
export const ZOOM_EASING = Easing.out(Easing.cubic);

/** Pass the result to several `ZoomablePage` components to zoom them together. */
export function useZoom(): Zoom {
  const transition = useSharedValue({ start: FIT_CAMERA, end: FIT_CAMERA });
  const progress = useSharedValue(1);

  const camera = useDerivedValue(() => {
    const { start, end } = transition.get();
    return interpolateCamera(start, end, progress.get());
  });

  return useMemo(() => {
    const getCamera = (): Camera => {
      'worklet';
      const { start, end } = transition.get();
      return interpolateCamera(start, end, progress.get());
    };
    const setCamera = (end: Camera): void => {
      'worklet';
      transition.set({ start: end, end });
      progress.set(1);
    };
    const animateCamera = (end: Camera, duration: number): void => {
      'worklet';
      transition.set({ start: getCamera(), end });
      progress.set(0);
      progress.set(withTiming(1, { duration, easing: ZOOM_EASING }));
    };
    return { camera, getCamera, setCamera, animateCamera };
  }, [camera, progress, transition]);
}
