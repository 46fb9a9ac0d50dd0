import { randomUUID } from 'node:crypto';
import { drawObject, PDFDocument, scale } from '@cantoo/pdf-lib';
import type { Size } from '../../../../core/geometry/types';
import { getFullViewport, type Raster } from '../pageSource';
import type { PdfFile } from '../pdfFile';
import { getDocument, withPage } from '../pdfium/document';
import { withPdfium } from '../pdfium/instance';
import { rasterizePage } from '../pdfium/rasterizePage';

/** 4 bytes per pixel, where 255 is solid ink. */
interface CmykImage extends Size {
  pixels: Uint8Array;
}

/** Draws untagged CMYK as a PDF image, so that an ink has the same color in every file kind. */
export async function convertDeviceCmyk(
  image: CmykImage,
): Promise<{ raster: Raster }> {
  const file: PdfFile = {
    id: randomUUID(),
    descriptor: -1,
    sizeBytes: 0,
    appendedChunks: [await wrapInPdf(image)],
    needsFallbackFonts: false,
  };
  return withPdfium(pdfium =>
    withPage(getDocument(pdfium, file), 0, page => ({
      raster: rasterizePage(page, getFullViewport(image), false),
    })),
  );
}

async function wrapInPdf({
  pixels,
  width,
  height,
}: CmykImage): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const stream = document.context.stream(pixels, {
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: 'DeviceCMYK',
    BitsPerComponent: 8,
  });
  const page = document.addPage([width, height]);
  const name = page.node.newXObject('Image', document.context.register(stream));
  page.pushOperators(scale(width, height), drawObject(name));
  return document.save({ useObjectStreams: false });
}
