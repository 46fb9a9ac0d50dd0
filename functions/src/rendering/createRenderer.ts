import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { isOfficeKind, MIME_TYPES } from '../../../core/fileKinds';
import type { OfficeKind } from '../../../core/records/proofs';
import type { OfficeConverter } from '../office/officeConverter';
import { loadRaster } from './encodeRaster';
import { identifyFile } from './identifyFile';
import { openImageSource } from './images/openImageSource';
import { getFullViewport, type PageSource } from './pageSource';
import { openPdfSource } from './openPdfSource';
import { renderPages } from './renderPages';
import { renderTiles } from './renderTiles';
import type { DocumentRenderer, OpenDocument } from './types';
import { createWorkerPool } from './workerPool';

export interface RendererOptions {
  /** Absolute path of the module built from worker.ts. */
  workerPath: string;
  officeConverter: OfficeConverter;
}

export function createRenderer({
  workerPath,
  officeConverter,
}: RendererOptions): DocumentRenderer {
  // The libvips cache would keep deleted temporary files open.
  sharp.cache(false);
  sharp.concurrency(availableParallelism());
  const pool = createWorkerPool(workerPath);

  async function openOfficeDocument(
    kind: OfficeKind,
    inputPath: string,
  ): Promise<OpenDocument> {
    const directory = await mkdtemp(join(tmpdir(), 'inkpass-'));
    const outputPath = join(directory, 'converted.pdf');
    const removeDirectory = (): Promise<void> =>
      rm(directory, { recursive: true, force: true });
    try {
      await officeConverter.convertToPdf({ kind, inputPath, outputPath });
      const source = await openPdfSource(pool, outputPath, kind);
      return {
        ...toOpenDocument(source),
        convertedPdfPath: outputPath,
        close: () => source.close().finally(removeDirectory),
      };
    } catch (error) {
      await removeDirectory();
      throw error;
    }
  }

  return {
    async openDocument(inputPath, originalName) {
      const kind = await identifyFile(inputPath, originalName);
      if (isOfficeKind(kind)) {
        return openOfficeDocument(kind, inputPath);
      }
      return toOpenDocument(
        kind === 'pdf' || kind === 'ai'
          ? await openPdfSource(pool, inputPath, kind)
          : await openImageSource(pool, inputPath, kind),
      );
    },
    close: () => pool.close(),
  };
}

function toOpenDocument(source: PageSource): OpenDocument {
  return {
    kind: source.kind,
    mime: MIME_TYPES[source.kind],
    pageCount: source.pages.length,
    convertedPdfPath: null,
    renderPages: onPage => renderPages(source, onPage),
    renderTiles: (pageIndex, tiles) => renderTiles(source, pageIndex, tiles),
    async renderPixels(pageIndex, size, region = getFullViewport(size).region) {
      const raster = await source.renderViewport(
        pageIndex,
        { size, region },
        source.pages.length,
      );
      const pixels =
        raster.channels === 4
          ? raster.pixels
          : await loadRaster(raster).ensureAlpha().raw().toBuffer();
      return { width: raster.width, height: raster.height, pixels };
    },
    close: () => source.close(),
  };
}
