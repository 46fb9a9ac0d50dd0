import fc from 'fast-check';
import { clampCamera } from '../../../core/geometry/camera';
import {
  MAX_DETAIL_LONG_EDGE_PX,
  PAGE_LONG_EDGE_PX,
} from '../../../core/limits';

export function createNumberArbitrary(min: number, max: number) {
  const stepCount = 1_000_000;
  return fc
    .integer({ min: 0, max: stepCount })
    .map(step => min + ((max - min) * step) / stepCount);
}

export function createPointArbitrary(min: number, max: number) {
  const coordinate = createNumberArbitrary(min, max);
  return fc.record({ x: coordinate, y: coordinate });
}

const imageEdge = fc.integer({ min: 16, max: PAGE_LONG_EDGE_PX });
const viewportEdge = fc.integer({ min: 100, max: 2560 });

const pageArbitrary = fc
  .tuple(
    imageEdge,
    imageEdge,
    createNumberArbitrary(1, MAX_DETAIL_LONG_EDGE_PX / PAGE_LONG_EDGE_PX),
  )
  .map(([width, height, detailScale]) => ({
    width,
    height,
    detailWidth: Math.round(width * detailScale),
    detailHeight: Math.round(height * detailScale),
    physicalSize: null,
  }));

export const layoutArbitrary = fc.record({
  page: pageArbitrary,
  viewport: fc.record({ width: viewportEdge, height: viewportEdge }),
});

/** A layout and a camera within its limits. */
export const viewArbitrary = fc
  .tuple(
    layoutArbitrary,
    createNumberArbitrary(1, 40),
    createPointArbitrary(0, 1),
  )
  .map(([layout, zoom, center]) => ({
    layout,
    camera: clampCamera({ zoom, ...center }, layout),
  }));

/** An A4 page on a phone. */
export const PHONE_LAYOUT = {
  viewport: { width: 390, height: 600 },
  page: {
    width: 1448,
    height: 2048,
    detailWidth: 4961,
    detailHeight: 7016,
    physicalSize: null,
  },
};
