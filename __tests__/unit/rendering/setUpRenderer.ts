import sharp from 'sharp';
import type { Point, Size } from '../../../core/geometry/types';
import { createLocalRenderer } from '../../../dev/createLocalRenderer';
import { collectPages, withOpenDocument } from '../../../dev/renderBytes';
import type {
  EncodedImage,
  OpenDocument,
  RgbaImage,
} from '../../../functions/src/rendering/types';

export const CENTER = { x: 0.5, y: 0.5 };
export const WHITE = [255, 255, 255, 255];
export const RED = [255, 0, 0, 255];
export const CYAN_INK = [0, 174, 239, 255];
export const MAGENTA_INK = [236, 0, 140, 255];
export const BLACK_INK = [35, 31, 32, 255];

export function setUpRenderer() {
  const renderer = createLocalRenderer();
  afterAll(() => renderer.close());

  function withDocument<Result>(
    bytes: Uint8Array,
    readDocument: (document: OpenDocument) => Result | Promise<Result>,
    originalName?: string,
  ) {
    return withOpenDocument(renderer, bytes, readDocument, originalName);
  }
  function renderPixels(
    bytes: Uint8Array,
    size: Size = { width: 100, height: 100 },
  ) {
    return withDocument(bytes, document => document.renderPixels(0, size));
  }

  return {
    withDocument,
    renderPixels,
    renderPages: (bytes: Uint8Array, originalName?: string) =>
      withDocument(bytes, collectPages, originalName),
    renderColor: async (bytes: Uint8Array, point: Point = CENTER) =>
      getColor(await renderPixels(bytes), point),
  };
}

export async function decodeImage({ bytes }: EncodedImage): Promise<RgbaImage> {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** RGBA at a normalized point. */
export function getColor(
  { pixels, width, height }: RgbaImage,
  { x, y }: Point = CENTER,
) {
  const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...pixels.subarray(offset, offset + 4)];
}

export function countDarkPixels({ pixels }: RgbaImage) {
  return pixels.filter((value, offset) => offset % 4 === 0 && value < 128)
    .length;
}

export function expectColor(
  actual: number[],
  expected: number[],
  tolerance: number = 4,
) {
  const snapped = actual.map((value, channel) =>
    Math.abs(value - expected[channel]) <= tolerance
      ? expected[channel]
      : value,
  );
  expect(snapped).toEqual(expected);
}
