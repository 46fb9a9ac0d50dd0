import {
  createPdfRuntime,
  type PdfRuntimeModule,
} from '@embedpdf/engine-runtime';
import { AppError } from '../../../../core/errors';
import { MEGABYTE } from '../../../../core/limits';
import { installSubstituteFonts } from './substituteFonts';

export type Pdfium = PdfRuntimeModule;

const MAX_RETAINED_HEAP_BYTES = 192 * MEGABYTE;

interface Instance {
  pdfium: Pdfium;
  getHeapBytes(): number;
}

interface EmscriptenModule {
  HEAPU8: Uint8Array;
}

let currentInstance: Instance | undefined;

/**
 * Lends this thread's PDFium instance. It is discarded after a trap, which
 * corrupts it, and after a large page, since WebAssembly memory never shrinks.
 */
export async function withPdfium<Result>(
  runTask: (pdfium: Pdfium) => Result | Promise<Result>,
): Promise<Result> {
  const instance = (currentInstance ??= await createInstance());
  try {
    return await runTask(instance.pdfium);
  } catch (error) {
    if (!(error instanceof AppError)) {
      currentInstance = undefined;
    }
    throw error;
  } finally {
    if (instance.getHeapBytes() > MAX_RETAINED_HEAP_BYTES) {
      currentInstance = undefined;
    }
  }
}

async function createInstance(): Promise<Instance> {
  let emscriptenModule: EmscriptenModule;
  // Unlike the native build, WebAssembly confines a malformed file to its own
  // memory, and a thread that runs it can be terminated.
  const pdfium = await createPdfRuntime({
    prefer: 'wasm',
    wasm: {
      postRun: (module: EmscriptenModule) => (emscriptenModule = module),
    },
  });
  pdfium.fn.FPDF_InitLibrary();
  installSubstituteFonts(pdfium);
  return { pdfium, getHeapBytes: () => emscriptenModule.HEAPU8.length };
}
