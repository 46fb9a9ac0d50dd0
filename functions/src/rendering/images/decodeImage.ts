import sharp, { type FailOnOptions, type Sharp } from 'sharp';
import { MAX_IMAGE_PIXELS } from '../../../../core/limits';
import { isJpegDataLoss } from '../decodingErrors';
import { cropImage } from '../encodeRaster';
import type { Viewport } from '../pageSource';
import { MAX_CHANNEL_COUNT } from './imageChannels';
import type { ImagePage } from './readImagePages';

const DECODE_TIMEOUT_SECONDS = 180;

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
    if (isJpegDataLoss(error)) {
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
      ignoreIcc: page.isLab,
      limitInputPixels: MAX_IMAGE_PIXELS,
      limitInputChannels: MAX_CHANNEL_COUNT,
    }).timeout({ seconds: DECODE_TIMEOUT_SECONDS });
    if (page.isLab) {
      // sharp darkens 8-bit Lab if it resizes before converting.
      return image.pipelineColourspace('srgb');
    }
    return page.isDeviceCmyk ? keepCmyk(image) : image;
  }

  let image = loadImage(page.inputPath, page.directoryIndex);
  if (page.hasAuxiliaryChannels) {
    image = loadImage(await removeAuxiliaryChannels(image, page), 0);
  }
  const resized = image.resize(size.width, size.height, { fit: 'fill' });
  image = cropImage(resized, region);
  if (page.shouldDeferProfile) {
    // sharp would apply the costly CMYK profile to every pixel before resizing.
    const reduced = keepCmyk(image)
      .keepIccProfile()
      .tiff({ compression: 'none' });
    image = loadImage(await reduced.toBuffer(), 0);
  }
  return page.isDeviceCmyk && page.is16Bit
    ? readHighBytes(image)
    : image.raw().toBuffer();
}

/** Without a color conversion, sharp clips 16-bit samples instead of scaling them. */
async function readHighBytes(image: Sharp): Promise<Buffer> {
  const bytes = await image.raw({ depth: 'ushort' }).toBuffer();
  const samples = new Uint16Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / 2,
  );
  return Buffer.from(samples.map(sample => sample >> 8));
}

export function keepCmyk(image: Sharp): Sharp {
  return image.pipelineColourspace('cmyk').toColourspace('cmyk');
}

/** A separate pass, because resizing would treat the last channel as alpha. */
function removeAuxiliaryChannels(
  image: Sharp,
  page: ImagePage,
): Promise<Buffer> {
  // The PNG encoder keeps the first extra channel and drops the rest.
  return page.hasAlpha
    ? image.png({ compressionLevel: 1 }).toBuffer()
    : image.removeAlpha().tiff({ compression: 'lzw' }).toBuffer();
}
