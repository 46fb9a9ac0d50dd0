import { scheduleOnUI } from 'react-native-worklets';
import { clampCamera, type PageLayout } from '../../../../core/geometry/camera';
import {
  getWheelZoomFactor,
  zoomCamera,
} from '../../../../core/geometry/cameraGestures';
import type { Point } from '../../../../core/geometry/types';
import type { Zoom } from '../../../hooks/viewer/useZoom';

interface WheelEvent {
  clientX: number;
  clientY: number;
  deltaY: number;
  currentTarget: { getBoundingClientRect(): Point };
}

/** View props for hosts that emit wheel events. iPadOS reports scrolling as a pan gesture instead. */
export function createWheelProps(
  { getCamera, setCamera }: Zoom,
  layout: PageLayout,
): { onWheel: (event: WheelEvent) => void } {
  return {
    onWheel({ clientX, clientY, deltaY, currentTarget }) {
      const origin = currentTarget.getBoundingClientRect();
      const focal = { x: clientX - origin.x, y: clientY - origin.y };
      scheduleOnUI(() => {
        const camera = clampCamera(getCamera(), layout);
        setCamera(
          zoomCamera(camera, layout, focal, getWheelZoomFactor(deltaY)),
        );
      });
    },
  };
}
