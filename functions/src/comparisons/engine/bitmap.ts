import type { Rect, Size } from '../../../../core/geometry/types';
import type { RgbaImage } from '../../rendering/types';

/** One little-endian word per pixel: red in the low byte, alpha in the high byte. */
export interface Bitmap extends Size {
  words: Int32Array;
}

/** Two opaque bitmaps of equal size whose artwork is aligned. */
export interface BitmapPair extends Size {
  wordsA: Int32Array;
  wordsB: Int32Array;
}

export function createBitmap({ pixels, width, height }: RgbaImage): Bitmap {
  const words = new Int32Array(
    pixels.buffer,
    pixels.byteOffset,
    width * height,
  );
  return { words, width, height };
}

/** Extends `bitmap` to `bounds`, which must contain it, by repeating its edge pixels. */
export function extendBitmap(bitmap: Bitmap, bounds: Rect): Int32Array {
  const { words, width, height } = bitmap;
  if (bounds.w === width && bounds.h === height) {
    return words;
  }
  const extended = new Int32Array(bounds.w * bounds.h);
  for (let y = 0; y < bounds.h; y++) {
    const sourceY = Math.min(Math.max(y + bounds.y, 0), height - 1);
    const sourceRow = words.subarray(sourceY * width, (sourceY + 1) * width);
    const row = extended.subarray(y * bounds.w, (y + 1) * bounds.w);
    row.fill(sourceRow[0], 0, -bounds.x);
    row.set(sourceRow, -bounds.x);
    row.fill(sourceRow[width - 1], width - bounds.x);
  }
  return extended;
}
