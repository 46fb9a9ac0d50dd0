import { readFile } from 'node:fs/promises';
import { fromBufferPromise } from 'yauzl';
import { AppError } from '../../../core/errors';
import { MAX_OFFICE_UNPACKED_BYTES } from '../../../core/limits';

/** The most that a ZIP archive holds without the ZIP64 extension. */
export const MAX_PART_COUNT = 65_535;
const MAX_USEFUL_COMPRESSION_RATIO = 0.8;
const END_RECORD_SIGNATURE = Buffer.from('504b0506', 'hex');
/** The record's last two bytes give the length of the comment that follows it. */
const END_RECORD_BYTES = 22;

export interface PackagePart {
  name: string;
  sizeBytes: number;
  /** False for data such as JPEG, which is not worth deflating again. */
  isCompressible: boolean;
  /** Fails as soon as the content exceeds `sizeBytes`. */
  readChunks: () => AsyncIterable<Buffer>;
}

/** Keyed by lowercase name, since part names are case-insensitive. */
export type PackageParts = ReadonlyMap<string, PackagePart>;

/** Some download scripts append a line break, which Office accepts and yauzl does not. */
function removeTrailingBytes(bytes: Buffer): Buffer {
  const commentOffset =
    bytes.lastIndexOf(END_RECORD_SIGNATURE) + END_RECORD_BYTES;
  const commentLength = bytes.readUInt16LE(commentOffset - 2);
  return bytes.subarray(0, commentOffset + commentLength);
}

async function listParts(path: string): Promise<PackageParts> {
  const archive = await fromBufferPromise(
    removeTrailingBytes(await readFile(path)),
  );
  if (archive.entryCount > MAX_PART_COUNT) {
    throw new AppError(
      'unsupported',
      `Archive has ${archive.entryCount} entries`,
    );
  }
  const parts = new Map<string, PackagePart>();
  for await (const entry of archive.eachEntry()) {
    const { fileName, compressedSize, uncompressedSize } = entry;
    if (!fileName.endsWith('/')) {
      parts.set(fileName.toLowerCase(), {
        name: fileName,
        sizeBytes: uncompressedSize,
        isCompressible:
          compressedSize < uncompressedSize * MAX_USEFUL_COMPRESSION_RATIO,
        async *readChunks() {
          yield* await archive.openReadStreamPromise(entry);
        },
      });
    }
  }
  return parts;
}

/** Opens an OOXML package. A ZIP or XML error becomes the AppError code `unreadable`. */
export async function withOfficePackage<Result>(
  path: string,
  readParts: (parts: PackageParts) => Promise<Result>,
): Promise<Result> {
  try {
    return await readParts(await listParts(path));
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError('unreadable', 'Malformed OOXML package', { cause });
  }
}

export function getUnpackedBytes(parts: PackageParts): number {
  return [...parts.values()].reduce((sum, part) => sum + part.sizeBytes, 0);
}

export function assertUnpackedSize(unpackedBytes: number): void {
  if (unpackedBytes > MAX_OFFICE_UNPACKED_BYTES) {
    throw new AppError(
      'too-large-unpacked',
      `Package unpacks to ${unpackedBytes} bytes`,
    );
  }
}

/** The first chunk of the part; empty for an empty part. */
export async function readPartHeader(part: PackagePart): Promise<Buffer> {
  for await (const chunk of part.readChunks()) {
    return chunk;
  }
  return Buffer.alloc(0);
}
