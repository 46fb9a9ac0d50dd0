import { readSync } from 'node:fs';
import { sumBy } from 'es-toolkit/math';

/** FlateDecode data starts with a zlib header. */
export const ZLIB_HEADER_BYTES = 2;

/**
 * The first `sizeBytes` of a file that the main thread holds open, followed by
 * `appendedChunks`. Threads share file descriptors.
 */
export interface PdfFile {
  id: string;
  descriptor: number;
  sizeBytes: number;
  appendedChunks: Uint8Array[];
  needsFallbackFonts: boolean;
}

export function getTotalBytes(file: PdfFile): number {
  return file.sizeBytes + sumBy(file.appendedChunks, chunk => chunk.length);
}

export function readBlock(
  file: PdfFile,
  position: number,
  length: number,
): Buffer {
  const block = Buffer.alloc(length);
  let filledLength = Math.min(length, Math.max(0, file.sizeBytes - position));
  if (filledLength > 0) {
    readSync(file.descriptor, block, 0, filledLength, position);
  }
  let chunkPosition = file.sizeBytes;
  for (const chunk of file.appendedChunks) {
    const start = Math.max(0, position - chunkPosition);
    const overlap = chunk.subarray(start, start + length - filledLength);
    block.set(overlap, filledLength);
    filledLength += overlap.length;
    chunkPosition += chunk.length;
  }
  return block;
}

/** Shared memory reaches each task without being copied. */
export function shareBytes(bytes: Uint8Array): Uint8Array {
  const sharedBytes = new Uint8Array(new SharedArrayBuffer(bytes.length));
  sharedBytes.set(bytes);
  return sharedBytes;
}
