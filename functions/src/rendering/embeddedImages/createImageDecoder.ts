import { sumBy } from 'es-toolkit/math';
import pLimit from 'p-limit';
import { readBlock, type PdfFile } from '../pdfFile';
import type { EmbeddedImage } from '../preflight/embeddedImages';
import type { PreparedPage } from '../preparedPages';
import { assertImageIntact } from './assertImageIntact';
import { convertToRgb, shouldConvertToRgb } from './convertToRgb';
import { replaceStreams } from './replaceStreams';

// A conversion holds about 14 bytes a pixel. A page over the first limit is
// converted apart from others of its size, and one over the second by PDFium.
const MAX_CONCURRENT_PAGE_PIXELS = 12_000_000;
const MAX_CONVERTED_PAGE_PIXELS = 80_000_000;
const CONCURRENCY = 2;

export interface ImageDecoder {
  /** The file to draw `page` from, with its profiled CMYK images in RGB. */
  convertImages(page: PreparedPage): Promise<PdfFile>;
  /** Rejects as `unreadable` when an image of `page` is damaged. */
  checkImages(page: PreparedPage): Promise<void>;
}

/** Serves one document. `assertOpen` throws once its file descriptor is closed. */
export function createImageDecoder(assertOpen: () => void): ImageDecoder {
  const limitConcurrency = pLimit(CONCURRENCY);
  const runInSequence = pLimit(1);
  const intactObjectNumbers = new Set<number>();

  function readData(file: PdfFile, image: EmbeddedImage): Buffer {
    assertOpen();
    return readBlock(file, image.offset, image.length);
  }

  return {
    async convertImages({ file, trailer, images }) {
      const cmykImages = images.filter(shouldConvertToRgb);
      const pixelCount = sumBy(cmykImages, image => image.width * image.height);
      if (pixelCount === 0 || pixelCount > MAX_CONVERTED_PAGE_PIXELS) {
        return file;
      }
      const schedule =
        pixelCount > MAX_CONCURRENT_PAGE_PIXELS
          ? runInSequence
          : limitConcurrency;
      const results = await schedule(() =>
        Promise.allSettled(
          cmykImages.map(image => convertToRgb(image, readData(file, image))),
        ),
      );
      // An image that failed to convert is left to PDFium and to checkImages.
      const streams = results.flatMap(result =>
        result.status === 'fulfilled' ? result.value : [],
      );
      streams.forEach(stream => intactObjectNumbers.add(stream.objectNumber));
      return replaceStreams(file, trailer, streams);
    },
    async checkImages({ file, images }) {
      for (const image of images) {
        if (!intactObjectNumbers.has(image.objectNumber)) {
          await assertImageIntact(image, readData(file, image));
          intactObjectNumbers.add(image.objectNumber);
        }
      }
    },
  };
}
