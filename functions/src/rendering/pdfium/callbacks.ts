import type {
  Callback,
  CallbackFn,
  PdfRuntimeCallbacks,
} from '@embedpdf/engine-runtime';

/** Exposes `callback` as a C function whose parameters and result are all 32 bits wide. */
export function registerCallback(
  callbacks: PdfRuntimeCallbacks,
  parameterCount: number,
  callback: (...parameters: number[]) => number,
): Callback {
  return callbacks.register(
    'i'.repeat(1 + parameterCount),
    callback as CallbackFn,
  );
}
