import sharp, { type Sharp } from 'sharp';
import type { Rect } from '../../../core/geometry/types';
import { THUMBNAIL_LONG_EDGE_PX } from '../../../core/limits';
import type { Raster } from './pageSource';
import type { EncodedImage } from './types';

// Chroma subsampling would smear colored text and hairlines.
const JPEG_OPTIONS = {
  quality: 90,
  chromaSubsampling: '4:4:4',
  optimiseCoding: false,
};
const PNG_OPTIONS = { compressionLevel: 3 };

export function loadRaster({ pixels, width, height, channels }: Raster): Sharp {
  return sharp(pixels, { raw: { width, height, channels } });
}

export function cropImage(image: Sharp, { x, y, w, h }: Rect): Sharp {
  return image.extract({ left: x, top: y, width: w, height: h });
}

export function hasTransparentPixels({ pixels, channels }: Raster): boolean {
  if (channels === 3) {
    return false;
  }
  for (let offset = 3; offset < pixels.length; offset += 4) {
    if (pixels[offset] < 255) {
      return true;
    }
  }
  return false;
}

export function resizeToThumbnail(image: Sharp): Sharp {
  return image.resize(THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

export async function encodeImage(
  image: Sharp,
  isLossless: boolean,
): Promise<EncodedImage> {
  if (isLossless) {
    const bytes = await image.png(PNG_OPTIONS).toBuffer();
    return { bytes, contentType: 'image/png', extension: 'png' };
  }
  const bytes = await image.jpeg(JPEG_OPTIONS).toBuffer();
  return { bytes, contentType: 'image/jpeg', extension: 'jpg' };
}
