import sharp from 'sharp';
import type { RgbaImage } from '../../rendering/types';
import { createBitmap } from './bitmap';
import { pixelReaders } from './pixelReaders';

const { getAlpha, getLuma } = pixelReaders;

const PAPER = '#ffffff';
/** Distinct from white, black and neutral gray artwork. */
const CONTRASTING_BACKDROP = '#609c80';
const MIN_VISIBLE_ALPHA = 128;
const MIN_WHITE_LUMA = 245;

/** True when most of the artwork's outline is white, so that paper would hide it. */
function isReversedOut(image: RgbaImage): boolean {
  const { words } = createBitmap(image);
  let outlineCount = 0;
  let whiteCount = 0;
  let wasVisible = true;
  for (let index = 0; index < words.length; index++) {
    const isVisible = getAlpha(words[index]) >= MIN_VISIBLE_ALPHA;
    if (isVisible && !wasVisible) {
      outlineCount++;
      whiteCount += Number(getLuma(words[index]) >= MIN_WHITE_LUMA);
    }
    wasVisible = isVisible;
  }
  return whiteCount > outlineCount / 2;
}

/**
 * Chooses the backdrop for the one or two transparent images of a pair. Against
 * an opaque page it is paper, so that artwork equals its own flattened export.
 */
export function chooseBackdrop(transparentImages: RgbaImage[]): string {
  return transparentImages.length > 1 || transparentImages.some(isReversedOut)
    ? CONTRASTING_BACKDROP
    : PAPER;
}

export async function flattenImage(
  { pixels, width, height }: RgbaImage,
  background: string,
): Promise<RgbaImage> {
  const flattened = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .flatten({ background })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { pixels: flattened, width, height };
}
