import { promisify } from 'node:util';
import { constants, inflate } from 'node:zlib';
import sharp from 'sharp';
import { MEGABYTE } from '../../../../core/limits';
import { keepCmyk } from '../images/decodeImage';
import { shareBytes } from '../pdfFile';
import type { EmbeddedImage, ProfiledCmyk } from '../preflight/embeddedImages';
import type { StreamObject } from './replaceStreams';
import { wrapInTiff } from './wrapInTiff';

// Below this, loading the profile into sharp takes longer than PDFium's conversion.
const MIN_CONVERTED_PIXELS = 200_000;

export interface CmykImage extends EmbeddedImage {
  cmyk: ProfiledCmyk;
}

export function shouldConvertToRgb(image: EmbeddedImage): image is CmykImage {
  return (
    image.cmyk !== null &&
    ['DCTDecode', 'FlateDecode'].includes(image.filter) &&
    image.width * image.height >= MIN_CONVERTED_PIXELS
  );
}

/**
 * sharp applies a CMYK profile about ten times as fast as PDFium does. Rejects
 * unless `data` decodes without a warning to the size that `image` declares.
 */
export async function convertToRgb(
  image: CmykImage,
  data: Buffer,
): Promise<StreamObject> {
  const { objectNumber, generationNumber, width, height, cmyk } = image;
  const samples = await decodeSamples(image, data);
  if (samples.length !== height * image.rowBytes) {
    throw new RangeError(`Image ${objectNumber} has ${samples.length} samples`);
  }
  const tiff = wrapInTiff(samples, image, cmyk.profile);
  return {
    objectNumber,
    generationNumber,
    entries: `/Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceRGB /BitsPerComponent 8 ${cmyk.retainedEntries}`,
    data: shareBytes(await sharp(tiff).raw().toBuffer()),
  };
}

async function decodeSamples(
  { filter, width, height, rowBytes, cmyk }: CmykImage,
  data: Buffer,
): Promise<Uint8Array> {
  if (filter === 'DCTDecode') {
    const jpeg = sharp(data, {
      ignoreIcc: true,
      limitInputPixels: width * height,
    });
    // sharp inverts the samples of every CMYK JPEG.
    return keepCmyk(jpeg).negate(!cmyk.isInverted).raw().toBuffer();
  }
  const samples = await promisify(inflate)(data, {
    chunkSize: MEGABYTE,
    finishFlush: constants.Z_SYNC_FLUSH,
    maxOutputLength: height * rowBytes,
  });
  return cmyk.isInverted ? samples.map(sample => 255 - sample) : samples;
}
