import type { Readable } from 'node:stream';
import { openPromise } from 'yauzl';
import { AppError } from '../../../core/errors';
import { MAX_OFFICE_UNPACKED_BYTES } from '../../../core/limits';

/** The most that a ZIP archive holds without the ZIP64 extension. */
const MAX_PART_COUNT = 65_535;

export interface PackagePart {
  name: string;
  sizeBytes: number;
  /** The stream fails as soon as it exceeds `sizeBytes`. */
  openStream: () => Promise<Readable>;
}

async function readArchive<Result>(
  path: string,
  readParts: (parts: PackagePart[]) => Promise<Result>,
): Promise<Result> {
  const archive = await openPromise(path, { autoClose: false });
  try {
    if (archive.entryCount > MAX_PART_COUNT) {
      throw new AppError(
        'unsupported',
        `Archive has ${archive.entryCount} entries`,
      );
    }
    const parts: PackagePart[] = [];
    for await (const entry of archive.eachEntry()) {
      parts.push({
        name: entry.fileName,
        sizeBytes: entry.uncompressedSize,
        openStream: () => archive.openReadStreamPromise(entry),
      });
    }
    return await readParts(parts.filter(part => !part.name.endsWith('/')));
  } finally {
    archive.close();
  }
}

/** Opens an OOXML package. A ZIP or XML error becomes the AppError code `unreadable`. */
export async function withOfficePackage<Result>(
  path: string,
  readParts: (parts: PackagePart[]) => Promise<Result>,
): Promise<Result> {
  try {
    return await readArchive(path, readParts);
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError('unreadable', 'Malformed OOXML package', { cause });
  }
}

export function assertUnpackedSize(parts: PackagePart[]): void {
  const totalBytes = parts.reduce((sum, part) => sum + part.sizeBytes, 0);
  if (totalBytes > MAX_OFFICE_UNPACKED_BYTES) {
    throw new AppError(
      'too-large-unpacked',
      `Package unpacks to ${totalBytes} bytes`,
    );
  }
}
