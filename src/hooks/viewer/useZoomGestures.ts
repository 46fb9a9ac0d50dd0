import {
  PointerType,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampCamera,
  type Camera,
  type PageLayout,
} from '../../../core/geometry/camera';
import {
  getDoubleTapCamera,
  isZoomedIn,
  panCamera,
  zoomCamera,
} from '../../../core/geometry/cameraGestures';
import { ZOOM_DURATION_MS, type Zoom } from './useZoom';

const INERTIA_DURATION_MS = 600;
/** A cubic ease-out covers its initial velocity times a third of its duration. */
const INERTIA_SECONDS = INERTIA_DURATION_MS / 1000 / 3;
const MIN_SWIPE_DISTANCE = 64;
const MAX_DOUBLE_TAP_DISTANCE = 32;

interface ZoomGestureOptions {
  zoom: Zoom;
  layout: PageLayout;
  /** Leaves single-finger gestures to the drawing tool. */
  isDrawing: boolean;
  onSwipe: ((pageOffset: number) => void) | undefined;
}

export function useZoomGestures({
  zoom,
  layout,
  isDrawing,
  onSwipe,
}: ZoomGestureOptions): ComposedGesture {
  const { getCamera, setCamera, animateCamera } = zoom;
  const hasPinched = useSharedValue(false);

  const getDisplayedCamera = (): Camera => {
    'worklet';
    return clampCamera(getCamera(), layout);
  };

  const pan = usePanGesture({
    testID: 'page-pan',
    minPointers: isDrawing ? 2 : 1,
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onBegin: () => {
      hasPinched.set(false);
      // Stops any inertia.
      setCamera(getDisplayedCamera());
    },
    onUpdate: ({ changeX, changeY, pointerType }) => {
      // Wheel events, which zoom, are also reported here with this type.
      if (pointerType !== PointerType.OTHER) {
        const delta = { x: changeX, y: changeY };
        setCamera(panCamera(getDisplayedCamera(), layout, delta));
      }
    },
    onDeactivate: event => {
      const isWheel = event.pointerType === PointerType.OTHER;
      if (event.canceled || isWheel || hasPinched.get()) {
        return;
      }
      const camera = getDisplayedCamera();
      const isSwipe =
        Math.abs(event.translationX) >
        Math.max(MIN_SWIPE_DISTANCE, Math.abs(event.translationY));
      if (isZoomedIn(camera)) {
        const delta = {
          x: event.velocityX * INERTIA_SECONDS,
          y: event.velocityY * INERTIA_SECONDS,
        };
        animateCamera(panCamera(camera, layout, delta), INERTIA_DURATION_MS);
      } else if (isSwipe && onSwipe && !isDrawing) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });

  const pinch = usePinchGesture({
    testID: 'page-pinch',
    onActivate: () => hasPinched.set(true),
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      const focal = { x: focalX, y: focalY };
      setCamera(zoomCamera(getDisplayedCamera(), layout, focal, scaleChange));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'page-double-tap',
    enabled: !isDrawing,
    numberOfTaps: 2,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const camera = getDoubleTapCamera(getDisplayedCamera(), layout, { x, y });
      animateCamera(camera, ZOOM_DURATION_MS);
    },
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
}
