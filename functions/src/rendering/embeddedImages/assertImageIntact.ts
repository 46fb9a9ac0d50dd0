import { constants, createInflate, createInflateRaw } from 'node:zlib';
import sharp from 'sharp';
import { MEGABYTE } from '../../../../core/limits';
import { isJpegDataLoss, throwUnreadable } from '../decodingErrors';
import { cropImage } from '../encodeRaster';
import { keepCmyk } from '../images/decodeImage';
import { ZLIB_HEADER_BYTES } from '../pdfFile';
import type { EmbeddedImage } from '../preflight/embeddedImages';

const JPEG_END_MARKER = Buffer.of(0xff, 0xd9);
const JPEG_TAIL_BYTES = 32;
// Far enough below the image's size that libjpeg decodes at its smallest scale.
const JPEG_CHECK_SHRINK = 16;

/** PDFium draws what it can decode of a damaged image and reports no error. */
export async function assertImageIntact(
  image: EmbeddedImage,
  data: Buffer,
): Promise<void> {
  if (image.filter === 'DCTDecode') {
    await assertJpegIntact(image, data);
  } else if (image.filter === 'FlateDecode') {
    await assertFlateIntact(image, data).catch(throwUnreadable);
  }
}

async function assertJpegIntact(
  { width, height, rowBytes }: EmbeddedImage,
  data: Buffer,
): Promise<void> {
  // Some writers omit the end marker.
  const jpeg = sharp(Buffer.concat([data, JPEG_END_MARKER]), {
    failOn: 'warning',
    ignoreIcc: true,
    // Skips the JPEGs of sheet-fed scanners, which overstate their height.
    limitInputPixels: Math.ceil(width * height),
  });
  // Shrinking decodes faster, but overlooks a loss within the last 64 rows.
  const sample = data.includes(JPEG_END_MARKER, -JPEG_TAIL_BYTES)
    ? jpeg.resize(Math.ceil(width / JPEG_CHECK_SHRINK))
    : cropImage(jpeg, { x: 0, y: 0, w: 1, h: Math.floor(height) });
  const isCmyk = rowBytes === 4 * width;
  try {
    await (isCmyk ? keepCmyk(sample) : sample).raw().toBuffer();
  } catch (error) {
    // PDFium repairs some headers that sharp refuses, so only lost data counts.
    if (isJpegDataLoss(error)) {
      throwUnreadable(error);
    }
  }
}

/** Writers are known to pad the data or to miscalculate the checksum, so only both together count. */
async function assertFlateIntact(
  { objectNumber, height, rowBytes }: EmbeddedImage,
  data: Buffer,
): Promise<void> {
  const expectedBytes = height * rowBytes;
  const maxBytes = 2 * expectedBytes;
  const byteCount = await countInflatedBytes(
    createInflateRaw,
    data.subarray(ZLIB_HEADER_BYTES),
    maxBytes,
  );
  if (byteCount < expectedBytes - rowBytes) {
    throw new RangeError(
      `Image ${objectNumber} has ${byteCount} of ${expectedBytes} bytes`,
    );
  }
  // A PNG predictor adds one byte to each row.
  if (byteCount !== expectedBytes && byteCount !== expectedBytes + height) {
    await countInflatedBytes(createInflate, data, maxBytes);
  }
}

/** Stops past `maxBytes`. `createInflate` also verifies the checksum, if there is one. */
async function countInflatedBytes(
  createInflater: typeof createInflateRaw,
  data: Buffer,
  maxBytes: number,
): Promise<number> {
  const inflater = createInflater({
    chunkSize: Math.min(MEGABYTE, maxBytes),
    finishFlush: constants.Z_SYNC_FLUSH,
  });
  let byteCount = 0;
  for await (const chunk of inflater.end(data)) {
    byteCount += (chunk as Buffer).length;
    if (byteCount > maxBytes) {
      break;
    }
  }
  return byteCount;
}
