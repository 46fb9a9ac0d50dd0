import {
  NULL_PTR,
  type PdfRuntimeMemory,
  type Ptr,
} from '@embedpdf/engine-runtime';

const WORD_BYTES = 4;

export function toPointer(address: number | bigint): Ptr {
  return BigInt(address) as Ptr;
}

function allocateBytes(mem: PdfRuntimeMemory, byteLength: number): Ptr {
  const pointer = mem.alloc(byteLength);
  if (pointer === NULL_PTR) {
    throw new RangeError(`malloc(${byteLength}) failed`);
  }
  return pointer;
}

export function copyToHeap(mem: PdfRuntimeMemory, bytes: Uint8Array): Ptr {
  const pointer = allocateBytes(mem, bytes.length);
  mem.writeBytes(pointer, bytes);
  return pointer;
}

/** Allocates a C struct whose fields are all 32-bit integers or pointers. */
export function allocateStruct(
  mem: PdfRuntimeMemory,
  fields: (number | bigint)[],
): Ptr {
  return copyToHeap(
    mem,
    new Uint8Array(Uint32Array.from(fields, Number).buffer),
  );
}

export function withBuffer<Result>(
  mem: PdfRuntimeMemory,
  byteLength: number,
  accessBuffer: (pointer: Ptr) => Result,
): Result {
  const pointer = allocateBytes(mem, byteLength);
  try {
    return accessBuffer(pointer);
  } finally {
    mem.free(pointer);
  }
}

/**
 * Reads `count` adjacent out-parameters, or one struct of that many fields
 * through the first pointer. Returns null when `callFunction` fails.
 */
export function readOutParameters(
  mem: PdfRuntimeMemory,
  type: 'f32' | 'i32',
  count: number,
  callFunction: (...pointers: Ptr[]) => boolean,
): number[] | null {
  return withBuffer(mem, count * WORD_BYTES, start => {
    const pointers = Array.from({ length: count }, (_, index) =>
      toPointer(Number(start) + index * WORD_BYTES),
    );
    return callFunction(...pointers)
      ? pointers.map(pointer => Number(mem.peek(pointer, type)))
      : null;
  });
}
