import sharp, { type FailOnOptions, type Sharp } from 'sharp';
import { MAX_IMAGE_PIXELS } from '../../../../core/limits';
import { cropImage } from '../encodeRaster';
import type { Viewport } from '../pageSource';
import { MAX_CHANNEL_COUNT, type ImagePage } from './readImagePages';

const DECODE_TIMEOUT_SECONDS = 180;
const JPEG_DATA_LOSS_PATTERN = /premature end|bad \w+ code|instead of RST/i;

/** 8-bit interleaved samples: sRGB, or CMYK when `page.isDeviceCmyk`, then any alpha. */
export async function decodeImage(
  page: ImagePage,
  viewport: Viewport,
): Promise<Buffer> {
  if (page.kind !== 'jpeg') {
    return decodeViewport(page, viewport, 'error');
  }
  // libjpeg only warns of lost data, as it does of the harmless quirks of some cameras.
  try {
    return await decodeViewport(page, viewport, 'warning');
  } catch (error) {
    if (JPEG_DATA_LOSS_PATTERN.test(String(error))) {
      throw error;
    }
    return decodeViewport(page, viewport, 'error');
  }
}

async function decodeViewport(
  page: ImagePage,
  { size, region }: Viewport,
  failOn: FailOnOptions,
): Promise<Buffer> {
  function loadImage(input: string | Buffer, directoryIndex: number): Sharp {
    const image = sharp(input, {
      page: directoryIndex,
      failOn,
      autoOrient: true,
      limitInputPixels: MAX_IMAGE_PIXELS,
      limitInputChannels: MAX_CHANNEL_COUNT,
    }).timeout({ seconds: DECODE_TIMEOUT_SECONDS });
    return page.isDeviceCmyk
      ? image.pipelineColourspace('cmyk').toColourspace('cmyk')
      : image;
  }

  let image = loadImage(page.inputPath, page.directoryIndex);
  if (page.hasAuxiliaryChannels) {
    image = loadImage(await removeAuxiliaryChannels(image, page), 0);
  }
  const resized = image.resize(size.width, size.height, { fit: 'fill' });
  return cropImage(resized, region).raw().toBuffer();
}

/** A separate pass, because resizing would treat the last channel as alpha. */
function removeAuxiliaryChannels(
  image: Sharp,
  page: ImagePage,
): Promise<Buffer> {
  // The PNG encoder keeps the first extra channel and drops the rest.
  return page.hasAlpha && !page.isDeviceCmyk
    ? image.png({ compressionLevel: 1 }).toBuffer()
    : image.removeAlpha().tiff({ compression: 'lzw' }).toBuffer();
}
