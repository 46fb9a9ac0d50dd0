import type { Pdfium } from './instance';

export const WORD_BYTES = 4;

export function allocateBytes(pdfium: Pdfium, byteLength: number): number {
  const pointer = pdfium.pdfium.wasmExports.malloc(byteLength);
  if (pointer === 0) {
    throw new RangeError(`malloc(${byteLength}) failed`);
  }
  return pointer;
}

/** Allocates a C struct whose fields are all 32-bit integers or pointers. */
export function allocateStruct(pdfium: Pdfium, fields: number[]): number {
  const pointer = allocateBytes(pdfium, fields.length * WORD_BYTES);
  pdfium.pdfium.HEAPU32.set(fields, pointer / WORD_BYTES);
  return pointer;
}

export function withBuffer<Result>(
  pdfium: Pdfium,
  byteLength: number,
  accessBuffer: (pointer: number) => Result,
): Result {
  const pointer = allocateBytes(pdfium, byteLength);
  try {
    return accessBuffer(pointer);
  } finally {
    pdfium.pdfium.wasmExports.free(pointer);
  }
}
