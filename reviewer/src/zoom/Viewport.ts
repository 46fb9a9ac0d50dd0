import { debounce } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import {
  clampCamera,
  FIT_CAMERA,
  getPageFrame,
  getRectCamera,
  type Camera,
  type PageLayout,
} from '../../../core/geometry/camera';
import {
  isZoomedIn,
  panCamera,
  zoomCamera,
} from '../../../core/geometry/cameraGestures';
import { clamp, toScreenPoint } from '../../../core/geometry/coordinates';
import type { Point, Rect, Size } from '../../../core/geometry/types';
import type { CameraStore } from './cameraStore';

export const ZOOM_STEP = 1.6;
const SETTLE_DELAY_MS = 150;
const PAN_TO_POINT_MARGIN = 48;

export interface ViewportState {
  /** The page's rectangle, in pixels from the viewport's origin. */
  frame: Rect;
  size: Size;
  /** True from a camera change until SETTLE_DELAY_MS pass without another. */
  isMoving: boolean;
}

type CameraTransform = (camera: Camera, layout: PageLayout) => Camera;

/** Binds a camera to the element that displays one page. */
export class Viewport {
  /** Updated at most once per animation frame while connected. */
  readonly state: StoreApi<ViewportState>;

  constructor(
    readonly element: HTMLElement,
    private readonly page: PageLayout['page'],
    private readonly cameraStore: CameraStore,
  ) {
    this.state = createStore(() => this.measureState(false));
  }

  /** Returns a function that disconnects. */
  connect(): () => void {
    let animationFrameId = 0;
    const publishSettled = debounce(
      () => this.state.setState({ isMoving: false }),
      SETTLE_DELAY_MS,
    );
    const publishMotion = (): void => {
      animationFrameId = 0;
      this.state.setState(this.measureState(true));
      publishSettled();
    };
    const unsubscribe = this.cameraStore.subscribe(() => {
      animationFrameId ||= requestAnimationFrame(publishMotion);
    });
    const resizeObserver = new ResizeObserver(() =>
      this.state.setState(this.measureState(false)),
    );
    resizeObserver.observe(this.element);
    return () => {
      unsubscribe();
      publishSettled.cancel();
      resizeObserver.disconnect();
      cancelAnimationFrame(animationFrameId);
    };
  }

  getFrame(): Rect {
    return this.state.getState().frame;
  }

  getCenter(): Point {
    const { width, height } = this.state.getState().size;
    return { x: width / 2, y: height / 2 };
  }

  getEventPoint({ clientX, clientY }: MouseEvent): Point {
    const { left, top } = this.element.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  isZoomedIn(): boolean {
    return isZoomedIn(this.cameraStore.getCamera());
  }

  moveCamera(transform: CameraTransform): void {
    this.cameraStore.setCamera(this.applyTransform(transform));
  }

  animateCamera(transform: CameraTransform): void {
    this.cameraStore.animateCamera(this.applyTransform(transform));
  }

  zoomBy(factor: number): void {
    this.animateCamera((camera, layout) =>
      zoomCamera(camera, layout, this.getCenter(), factor),
    );
  }

  /** `rect` is normalized to the page. */
  zoomToRect(rect: Rect): void {
    this.animateCamera((_camera, layout) => getRectCamera(rect, layout));
  }

  /** Pans by the least amount that brings `pagePoint` into view. */
  panToPoint(pagePoint: Point): void {
    const getOffset = (position: number, length: number): number =>
      clamp(position, PAN_TO_POINT_MARGIN, length - PAN_TO_POINT_MARGIN) -
      position;
    this.moveCamera((camera, layout) => {
      const { x, y } = toScreenPoint(pagePoint, getPageFrame(camera, layout));
      return panCamera(camera, layout, {
        x: getOffset(x, layout.viewport.width),
        y: getOffset(y, layout.viewport.height),
      });
    });
  }

  zoomToFit(): void {
    this.cameraStore.animateCamera(FIT_CAMERA);
  }

  private measureLayout(): PageLayout {
    const { clientWidth: width, clientHeight: height } = this.element;
    return { viewport: { width, height }, page: this.page };
  }

  private applyTransform(transform: CameraTransform): Camera {
    const layout = this.measureLayout();
    return transform(clampCamera(this.cameraStore.getCamera(), layout), layout);
  }

  private measureState(isMoving: boolean): ViewportState {
    const layout = this.measureLayout();
    const camera = clampCamera(this.cameraStore.getCamera(), layout);
    return {
      frame: getPageFrame(camera, layout),
      size: layout.viewport,
      isMoving,
    };
  }
}
