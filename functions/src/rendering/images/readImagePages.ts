import sharp, { type Metadata } from 'sharp';
import { AppError } from '../../../../core/errors';
import {
  MAX_IMAGE_PIXELS,
  MAX_PAGE_COUNT,
  MIN_PRINT_IMAGE_DPI,
} from '../../../../core/limits';
import {
  EMPTY_PRINT_FACTS,
  type PrintFacts,
} from '../../../../core/records/printFacts';
import type {
  ImageKind,
  PageDimensions,
} from '../../../../core/records/proofs';
import {
  assertPageCount,
  getImagePageDimensions,
  POINTS_PER_INCH,
} from '../pageDimensions';
import {
  describeChannels,
  MAX_CHANNEL_COUNT,
  type ImageChannels,
} from './imageChannels';
import { readTiffDirectories, type TiffDirectory } from './tiffDirectories';

// Software writes these by default, at 1x to 3x scale, so they imply no print size.
const SCREEN_DPI_VALUES = [72, 96, 144, 192, 216];
// Leaves room for the thumbnails and pyramid levels of every page.
const MAX_TIFF_DIRECTORIES = 20 * MAX_PAGE_COUNT;
const FIRST_SIDEWAYS_ORIENTATION = 5;

export interface ImagePage extends ImageChannels {
  inputPath: string;
  kind: ImageKind;
  /** Index among all of a TIFF's directories; 0 for other kinds. */
  directoryIndex: number;
  dimensions: PageDimensions;
  printFacts: PrintFacts;
}

/** Only a TIFF has several pages. Animation frames and layers are not pages. */
export async function readImagePages(
  inputPath: string,
  kind: ImageKind,
): Promise<ImagePage[]> {
  if (kind !== 'tiff') {
    return [await readImagePage(inputPath, kind, 0)];
  }
  const { pages: directoryCount = 1 } = await readMetadata(inputPath, 0);
  const directories = await readTiffDirectories(
    inputPath,
    Math.min(directoryCount, MAX_TIFF_DIRECTORIES),
  );
  const pageEntries = [...directories.entries()].filter(
    ([, directory]) => directory.isPage,
  );
  if (pageEntries.length === 0) {
    throw new AppError(
      'unsupported',
      'The TIFF lists only previews, as camera raw files do',
    );
  }
  assertPageCount(pageEntries.length + directoryCount - directories.length);
  return Promise.all(
    pageEntries.map(([index, directory]) =>
      readImagePage(inputPath, kind, index, directory),
    ),
  );
}

function readMetadata(inputPath: string, page: number): Promise<Metadata> {
  return sharp(inputPath, {
    page,
    limitInputPixels: false,
    limitInputChannels: MAX_CHANNEL_COUNT,
    failOn: 'error',
  }).metadata();
}

async function readImagePage(
  inputPath: string,
  kind: ImageKind,
  directoryIndex: number,
  directory?: TiffDirectory,
): Promise<ImagePage> {
  const metadata = await readMetadata(inputPath, directoryIndex);
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_IMAGE_PIXELS) {
    throw new AppError(
      'too-many-pixels',
      `pixelCount ${pixelCount} exceeds ${MAX_IMAGE_PIXELS}`,
    );
  }
  const { density } = metadata;
  const dpi = density && !SCREEN_DPI_VALUES.includes(density) ? density : null;
  return {
    inputPath,
    kind,
    directoryIndex,
    dimensions: measurePage(metadata, directory?.pixelAspectRatio ?? 1, dpi),
    printFacts: {
      ...EMPTY_PRINT_FACTS,
      usesCmyk: metadata.space === 'cmyk',
      lowResolutionImages:
        dpi && dpi < MIN_PRINT_IMAGE_DPI
          ? [{ dpi, bounds: { x: 0, y: 0, w: 1, h: 1 } }]
          : [],
    },
    ...describeChannels(metadata, directory),
  };
}

function measurePage(
  metadata: Metadata,
  pixelAspectRatio: number,
  dpi: number | null,
): PageDimensions {
  const storedSize = [
    metadata.width,
    Math.round(metadata.height * pixelAspectRatio),
  ];
  const isSideways = (metadata.orientation ?? 1) >= FIRST_SIDEWAYS_ORIENTATION;
  const [width, height] = isSideways ? storedSize.toReversed() : storedSize;
  const physicalSize = dpi
    ? {
        widthPt: (width / dpi) * POINTS_PER_INCH,
        heightPt: (height / dpi) * POINTS_PER_INCH,
      }
    : null;
  return getImagePageDimensions({ width, height }, physicalSize);
}
