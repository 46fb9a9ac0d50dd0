import { createStore } from 'zustand';
import {
  FIT_CAMERA,
  interpolateCamera,
  type Camera,
} from '../../../core/geometry/camera';
import { clamp } from '../../../core/geometry/coordinates';

const ANIMATION_DURATION_MS = 280;

/** Pages that share a store zoom and pan together. */
export interface CameraStore {
  getCamera: () => Camera;
  /** Cancels a running animation. */
  setCamera: (camera: Camera) => void;
  animateCamera: (target: Camera) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createCameraStore(): CameraStore {
  const { getState, setState, subscribe } = createStore(() => FIT_CAMERA);
  let animationFrameId = 0;

  function setCamera(camera: Camera): void {
    cancelAnimationFrame(animationFrameId);
    setState(camera);
  }

  function animateCamera(target: Camera): void {
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) {
      setCamera(target);
      return;
    }
    const start = getState();
    const startTime = performance.now();
    const advanceAnimation = (time: number): void => {
      const progress = clamp((time - startTime) / ANIMATION_DURATION_MS, 0, 1);
      setCamera(interpolateCamera(start, target, 1 - (1 - progress) ** 3));
      if (progress < 1) {
        animationFrameId = requestAnimationFrame(advanceAnimation);
      }
    };
    advanceAnimation(startTime);
  }

  return { getCamera: getState, setCamera, animateCamera, subscribe };
}
