import fc from 'fast-check';
import {
  clampCamera,
  FIT_CAMERA,
  getMaxZoom,
  getPageFrame,
  getRectCamera,
  getRevealCamera,
  interpolateCamera,
} from '../../../core/geometry/camera';
import {
  getDoubleTapCamera,
  getWheelZoomFactor,
  panCamera,
  pinchCamera,
  resizeCamera,
  zoomCamera,
} from '../../../core/geometry/cameraGestures';
import {
  getBoundingRect,
  toPagePoint,
  toScreenPoint,
  toScreenRect,
} from '../../../core/geometry/coordinates';
import type { Point, Rect, Size } from '../../../core/geometry/types';
import {
  createNumberArbitrary,
  createPointArbitrary,
  layoutArbitrary,
  PHONE_LAYOUT,
  viewArbitrary,
} from './arbitraries';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const EPSILON = 1e-6;
/** Far enough from the page's edges that the gestures below are not clamped. */
const ZOOMED_CAMERA = { zoom: 8, x: 0.5, y: 0.5 };
const screenPoint = createPointArbitrary(0, 390);

function expectInViewport({ x, y, w, h }: Rect, viewport: Size) {
  expect(Math.min(x, y)).toBeGreaterThan(-EPSILON);
  expect(x + w).toBeLessThan(viewport.width + EPSILON);
  expect(y + h).toBeLessThan(viewport.height + EPSILON);
}

function expectSamePoint(actual: Point, expected: Point) {
  expect(actual.x).toBeCloseTo(expected.x, 5);
  expect(actual.y).toBeCloseTo(expected.y, 5);
}

describe('getPageFrame', () => {
  it('fits the whole page in the viewport', () => {
    fc.assert(
      fc.property(layoutArbitrary, layout => {
        expectInViewport(getPageFrame(FIT_CAMERA, layout), layout.viewport);
      }),
    );
  });

  it("keeps the page's aspect ratio at every zoom", () => {
    fc.assert(
      fc.property(viewArbitrary, ({ camera, layout }) => {
        const { w, h } = getPageFrame(camera, layout);
        expect(w / h).toBeCloseTo(layout.page.width / layout.page.height, 6);
      }),
    );
  });

  it('stays finite in a viewport of zero size', () => {
    const layout = { ...PHONE_LAYOUT, viewport: { width: 0, height: 0 } };
    const frame = getPageFrame(clampCamera(ZOOMED_CAMERA, layout), layout);
    expect(Object.values(frame).every(Number.isFinite)).toBe(true);
  });
});

describe('zooming', () => {
  it('keeps the pinched page point under the fingers', () => {
    fc.assert(
      fc.property(
        screenPoint,
        screenPoint,
        createNumberArbitrary(0.7, 1.5),
        (previousFocal, focal, factor) => {
          const pagePoint = toPagePoint(
            previousFocal,
            getPageFrame(ZOOMED_CAMERA, PHONE_LAYOUT),
          );
          const camera = pinchCamera(
            ZOOMED_CAMERA,
            PHONE_LAYOUT,
            previousFocal,
            focal,
            factor,
          );
          expectSamePoint(
            toScreenPoint(pagePoint, getPageFrame(camera, PHONE_LAYOUT)),
            focal,
          );
        },
      ),
    );
  });

  it('stays between the fitted page and the maximum zoom', () => {
    fc.assert(
      fc.property(
        viewArbitrary,
        screenPoint,
        createNumberArbitrary(0, 100),
        ({ camera, layout }, focal, factor) => {
          const { zoom } = zoomCamera(camera, layout, focal, factor);
          expect(zoom).toBeGreaterThanOrEqual(1);
          expect(zoom).toBeLessThanOrEqual(getMaxZoom(layout));
        },
      ),
    );
  });

  it("reaches the page's detail size", () => {
    fc.assert(
      fc.property(layoutArbitrary, layout => {
        const frame = getPageFrame(
          { ...FIT_CAMERA, zoom: getMaxZoom(layout) },
          layout,
        );
        expect(frame.w).toBeGreaterThan(layout.page.detailWidth - EPSILON);
      }),
    );
  });

  it('toggles between zoomed and fitted on a double tap', () => {
    const focal = { x: 150, y: 250 };
    const zoomed = getDoubleTapCamera(FIT_CAMERA, PHONE_LAYOUT, focal);
    expect(zoomed.zoom).toBe(3);
    expect(getDoubleTapCamera(zoomed, PHONE_LAYOUT, focal)).toEqual(FIT_CAMERA);
  });

  it('keeps the focal point fixed during an animation', () => {
    const focal = { x: 150, y: 250 };
    const pagePoint = toPagePoint(
      focal,
      getPageFrame(FIT_CAMERA, PHONE_LAYOUT),
    );
    const end = getDoubleTapCamera(FIT_CAMERA, PHONE_LAYOUT, focal);
    fc.assert(
      fc.property(createNumberArbitrary(0, 1), progress => {
        const frame = getPageFrame(
          interpolateCamera(FIT_CAMERA, end, progress),
          PHONE_LAYOUT,
        );
        expectSamePoint(toScreenPoint(pagePoint, frame), focal);
      }),
    );
  });

  it('zooms in on a wheel step up and back on a step down', () => {
    expect(getWheelZoomFactor(-100)).toBeGreaterThan(1);
    expect(getWheelZoomFactor(-100) * getWheelZoomFactor(100)).toBeCloseTo(1);
  });
});

describe('panCamera', () => {
  it('moves the page by the drag distance', () => {
    fc.assert(
      fc.property(createPointArbitrary(-300, 300), delta => {
        const before = getPageFrame(ZOOMED_CAMERA, PHONE_LAYOUT);
        const after = getPageFrame(
          panCamera(ZOOMED_CAMERA, PHONE_LAYOUT, delta),
          PHONE_LAYOUT,
        );
        expectSamePoint(
          { x: after.x - before.x, y: after.y - before.y },
          delta,
        );
      }),
    );
  });

  it('never moves the page out of view', () => {
    fc.assert(
      fc.property(
        viewArbitrary,
        createPointArbitrary(-1e5, 1e5),
        ({ camera, layout }, delta) => {
          const { x, y, w, h } = getPageFrame(
            panCamera(camera, layout, delta),
            layout,
          );
          expect(Math.min(x + w, y + h)).toBeGreaterThan(0);
          expect(x).toBeLessThan(layout.viewport.width);
          expect(y).toBeLessThan(layout.viewport.height);
        },
      ),
    );
  });

  it('keeps a fitted page centered', () => {
    fc.assert(
      fc.property(layoutArbitrary, screenPoint, (layout, delta) => {
        expectSamePoint(panCamera(FIT_CAMERA, layout, delta), FIT_CAMERA);
      }),
    );
  });
});

describe('resizeCamera', () => {
  const shortLayout = {
    ...PHONE_LAYOUT,
    viewport: { width: 390, height: 250 },
  };

  it("keeps a zoomed page's size on screen", () => {
    const camera = resizeCamera(ZOOMED_CAMERA, PHONE_LAYOUT, shortLayout);
    expect(getPageFrame(camera, shortLayout).w).toBeCloseTo(
      getPageFrame(ZOOMED_CAMERA, PHONE_LAYOUT).w,
    );
  });

  it('keeps a fitted page fitted', () => {
    expect(resizeCamera(FIT_CAMERA, PHONE_LAYOUT, shortLayout)).toEqual(
      FIT_CAMERA,
    );
  });
});

describe('moving to a mark', () => {
  const pagePoint = createPointArbitrary(0, 1);

  it('zooms so that the whole rectangle is in view', () => {
    const rectArbitrary = fc
      .array(pagePoint, { minLength: 1, maxLength: 2 })
      .map(getBoundingRect);
    fc.assert(
      fc.property(layoutArbitrary, rectArbitrary, (layout, rect) => {
        const frame = getPageFrame(getRectCamera(rect, layout), layout);
        expectInViewport(toScreenRect(rect, frame), layout.viewport);
      }),
    );
  });

  it('reveals a point without changing the zoom', () => {
    fc.assert(
      fc.property(viewArbitrary, pagePoint, ({ camera, layout }, point) => {
        const rect = getBoundingRect([point]);
        const revealed = getRevealCamera(rect, layout, camera);
        expect(revealed.zoom).toBe(camera.zoom);
        expectInViewport(
          toScreenRect(rect, getPageFrame(revealed, layout)),
          layout.viewport,
        );
      }),
    );
  });

  it('does not move to reveal a point that is in view', () => {
    const rect = { x: 0.52, y: 0.48, w: 0, h: 0 };
    expect(getRevealCamera(rect, PHONE_LAYOUT, ZOOMED_CAMERA)).toEqual(
      ZOOMED_CAMERA,
    );
  });
});
