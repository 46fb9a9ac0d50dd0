import { readFile } from 'node:fs/promises';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { AppError } from '../../../../core/errors';
import { MEGABYTE } from '../../../../core/limits';

export type Pdfium = WrappedPdfiumModule;

const MAX_RETAINED_HEAP_BYTES = 256 * MEGABYTE;

let idleInstance: Pdfium | undefined;

/**
 * Lends this thread's PDFium instance. It is discarded after a trap, which
 * corrupts it, or after a large page, since WebAssembly memory never shrinks.
 */
export async function withPdfium<Result>(
  runTask: (pdfium: Pdfium) => Result,
): Promise<Result> {
  const pdfium = (idleInstance ??= await createInstance());
  try {
    return runTask(pdfium);
  } catch (error) {
    if (!(error instanceof AppError)) {
      idleInstance = undefined;
    }
    throw error;
  } finally {
    if (pdfium.pdfium.HEAPU8.length > MAX_RETAINED_HEAP_BYTES) {
      idleInstance = undefined;
    }
  }
}

async function createInstance(): Promise<Pdfium> {
  const wasm = await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await init({ wasmBinary: wasm.buffer });
  pdfium.PDFiumExt_Init();
  return pdfium;
}
