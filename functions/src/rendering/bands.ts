import type { Rect } from '../../../core/geometry/types';
import type { Raster } from './pageSource';

const MIN_BAND_PIXELS = 500_000;

/** Splits `region` into at most `maxBandCount` horizontal bands, for as many workers. */
export function splitIntoBands(region: Rect, maxBandCount: number): Rect[] {
  const usefulBandCount = Math.floor((region.w * region.h) / MIN_BAND_PIXELS);
  const bandCount = Math.max(1, Math.min(maxBandCount, usefulBandCount));
  const getEdge = (index: number): number =>
    region.y + Math.round((region.h * index) / bandCount);
  return Array.from({ length: bandCount }, (_, index) => ({
    ...region,
    y: getEdge(index),
    h: getEdge(index + 1) - getEdge(index),
  }));
}

export function joinBands(bands: Raster[]): Raster {
  if (bands.length === 1) {
    return bands[0];
  }
  return {
    ...bands[0],
    height: bands.reduce((sum, band) => sum + band.height, 0),
    pixels: Buffer.concat(bands.map(band => band.pixels)),
  };
}
