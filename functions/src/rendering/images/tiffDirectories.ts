import { open, type FileHandle } from 'node:fs/promises';

// sharp exposes none of these tags.
const NEW_SUBFILE_TYPE_TAG = 254;
const X_RESOLUTION_TAG = 282;
const Y_RESOLUTION_TAG = 283;
const EXTRA_SAMPLES_TAG = 338;

const REDUCED_RESOLUTION_OR_MASK = 0b101;
const UNSPECIFIED_SAMPLE = 0;
const SHORT_TYPE = 3;
const RATIONAL_TYPE = 5;
const BIG_TIFF_VERSION = 43;
const MAX_ENTRY_COUNT = 4096;

export interface TiffDirectory {
  /** False for a thumbnail, a pyramid level or a mask. */
  isPage: boolean;
  extraChannelCount: number;
  /** Whether the first extra channel is transparency, as opposed to a spot ink or a selection. */
  hasAlpha: boolean;
  /** Height of a pixel over its width. Fax pixels are not square. */
  pixelAspectRatio: number;
}

interface TiffReader {
  /** 4, or 8 in BigTIFF. */
  offsetBytes: number;
  readInteger(position: number, byteLength: number): Promise<number>;
}

/** Reads the first `count` image file directories. */
export async function readTiffDirectories(
  inputPath: string,
  count: number,
): Promise<TiffDirectory[]> {
  const fileHandle = await open(inputPath);
  try {
    const reader = await createReader(fileHandle);
    const { offsetBytes } = reader;
    const countBytes = offsetBytes === 4 ? 2 : 8;
    const directories: TiffDirectory[] = [];
    // The header and each directory end with the offset of the next directory.
    let position = offsetBytes;
    while (directories.length < count) {
      position = await reader.readInteger(position, offsetBytes);
      const entryCount = await reader.readInteger(position, countBytes);
      if (entryCount > MAX_ENTRY_COUNT) {
        throw new RangeError(`A TIFF directory has ${entryCount} entries`);
      }
      position += countBytes;
      const entryPositions = new Map<number, number>();
      for (let index = 0; index < entryCount; index++) {
        entryPositions.set(await reader.readInteger(position, 2), position);
        position += 4 + 2 * offsetBytes;
      }
      directories.push(await describeDirectory(reader, entryPositions));
    }
    return directories;
  } finally {
    await fileHandle.close();
  }
}

async function createReader(fileHandle: FileHandle): Promise<TiffReader> {
  async function readBytes(position: number, length: number): Promise<Buffer> {
    const { buffer } = await fileHandle.read(
      Buffer.alloc(length),
      0,
      length,
      position,
    );
    return buffer;
  }
  const isLittleEndian = (await readBytes(0, 2)).toString() === 'II';
  async function readInteger(
    position: number,
    length: number,
  ): Promise<number> {
    const bytes = await readBytes(position, length);
    return (isLittleEndian ? bytes.reverse() : bytes).reduce(
      (value, byte) => value * 256 + byte,
      0,
    );
  }
  const version = await readInteger(2, 2);
  return { offsetBytes: version === BIG_TIFF_VERSION ? 8 : 4, readInteger };
}

async function describeDirectory(
  reader: TiffReader,
  entryPositions: Map<number, number>,
): Promise<TiffDirectory> {
  const [subfileType, extraSamples, xResolution, yResolution] =
    await Promise.all(
      [
        NEW_SUBFILE_TYPE_TAG,
        EXTRA_SAMPLES_TAG,
        X_RESOLUTION_TAG,
        Y_RESOLUTION_TAG,
      ].map(tag => readEntry(reader, entryPositions.get(tag))),
    );
  const ratio = xResolution.firstValue / yResolution.firstValue;
  return {
    isPage: (subfileType.firstValue & REDUCED_RESOLUTION_OR_MASK) === 0,
    extraChannelCount: extraSamples.valueCount,
    hasAlpha: extraSamples.firstValue !== UNSPECIFIED_SAMPLE,
    pixelAspectRatio: ratio > 0 && Number.isFinite(ratio) ? ratio : 1,
  };
}

/** Reads a SHORT, LONG or RATIONAL entry. A missing entry has no values. */
async function readEntry(
  reader: TiffReader,
  position: number | undefined,
): Promise<{ valueCount: number; firstValue: number }> {
  if (position === undefined) {
    return { valueCount: 0, firstValue: 0 };
  }
  const { offsetBytes } = reader;
  const type = await reader.readInteger(position + 2, 2);
  const valueCount = await reader.readInteger(position + 4, offsetBytes);
  const integerBytes = type === SHORT_TYPE ? 2 : 4;
  const valueBytes = type === RATIONAL_TYPE ? 8 : integerBytes;
  // Values that fit are stored in place of their offset.
  const fieldPosition = position + 4 + offsetBytes;
  const valuePosition =
    valueCount * valueBytes <= offsetBytes
      ? fieldPosition
      : await reader.readInteger(fieldPosition, offsetBytes);
  const numerator = await reader.readInteger(valuePosition, integerBytes);
  const denominator =
    type === RATIONAL_TYPE ? await reader.readInteger(valuePosition + 4, 4) : 1;
  return { valueCount, firstValue: numerator / denominator };
}
