import { openPromise } from 'yauzl';
import { AppError } from '../../../core/errors';
import { MAX_OFFICE_UNPACKED_BYTES } from '../../../core/limits';

/** The most that a ZIP archive holds without the ZIP64 extension. */
export const MAX_PART_COUNT = 65_535;
const MAX_USEFUL_COMPRESSION_RATIO = 0.8;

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

async function readArchive<Result>(
  path: string,
  readParts: (parts: PackageParts) => Promise<Result>,
): Promise<Result> {
  const archive = await openPromise(path, { autoClose: false });
  try {
    if (archive.entryCount > MAX_PART_COUNT) {
      throw new AppError(
        'unsupported',
        `Archive has ${archive.entryCount} entries`,
      );
    }
    const parts = new Map<string, PackagePart>();
    for await (const entry of archive.eachEntry()) {
      if (!entry.fileName.endsWith('/')) {
        parts.set(entry.fileName.toLowerCase(), {
          name: entry.fileName,
          sizeBytes: entry.uncompressedSize,
          isCompressible:
            entry.compressedSize <
            entry.uncompressedSize * MAX_USEFUL_COMPRESSION_RATIO,
          async *readChunks() {
            yield* await archive.openReadStreamPromise(entry);
          },
        });
      }
    }
    return await readParts(parts);
  } finally {
    archive.close();
  }
}

/** Opens an OOXML package. A ZIP or XML error becomes the AppError code `unreadable`. */
export async function withOfficePackage<Result>(
  path: string,
  readParts: (parts: PackageParts) => Promise<Result>,
): Promise<Result> {
  try {
    return await readArchive(path, readParts);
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
