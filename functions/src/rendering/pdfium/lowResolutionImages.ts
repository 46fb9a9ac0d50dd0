import type { Point, Rect } from '../../../../core/geometry/types';
import { MIN_PRINT_IMAGE_DPI } from '../../../../core/limits';
import type {
  LowResolutionImage,
  PhysicalSize,
} from '../../../../core/records/printFacts';
import { POINTS_PER_INCH } from '../pageDimensions';
import type { PdfiumPage } from './document';
import { readOutParameters } from './memory';
import {
  FPDF_PAGEOBJ_IMAGE,
  iteratePageObjects,
  type PageObject,
} from './pageObjects';

// Bounds the size of the stored page record.
const MAX_REPORTED_IMAGES = 50;
// Narrower images are rules and gradients, which lose nothing when stretched.
const MIN_PICTURE_EDGE_PX = 3;
// FPDF_PageToDevice returns integers, so a large device keeps the precision.
const DEVICE_EDGE = 100_000;
const UNIT_SQUARE: Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

/** Pictures under the print resolution as placed, lowest resolution first. */
export function findLowResolutionImages(
  page: PdfiumPage,
  pageSize: PhysicalSize,
): LowResolutionImage[] {
  const images: LowResolutionImage[] = [];
  for (const object of iteratePageObjects(page)) {
    const image =
      object.type === FPDF_PAGEOBJ_IMAGE &&
      measureImage(page, object, pageSize);
    if (
      image &&
      image.dpi < MIN_PRINT_IMAGE_DPI &&
      image.bounds.w * image.bounds.h > 0
    ) {
      images.push(image);
    }
  }
  return images
    .sort((first, second) => first.dpi - second.dpi)
    .slice(0, MAX_REPORTED_IMAGES);
}

function measureImage(
  page: PdfiumPage,
  image: PageObject,
  { widthPt, heightPt }: PhysicalSize,
): LowResolutionImage | null {
  const pixelSize = readOutParameters(page.mem, 'i32', 2, (width, height) =>
    page.fn.FPDFImageObj_GetImagePixelSize(image.handle, width, height),
  );
  if (!pixelSize || Math.min(...pixelSize) < MIN_PICTURE_EDGE_PX) {
    return null;
  }
  const corners = getPageCorners(page, image).map(corner =>
    normalizePoint(page, corner),
  );
  const [origin, ...edgeEnds] = corners;
  const resolutions = pixelSize.map((pixelCount, axis) => {
    const { x, y } = edgeEnds[axis];
    const lengthPt = Math.hypot(
      (x - origin.x) * widthPt,
      (y - origin.y) * heightPt,
    );
    return (pixelCount / lengthPt) * POINTS_PER_INCH;
  });
  return {
    bounds: getVisibleBounds(corners),
    dpi: Math.round(Math.min(...resolutions)),
  };
}

function getPageCorners(
  { fn, mem }: PdfiumPage,
  { handle, parentForms }: PageObject,
): Point[] {
  return [handle, ...parentForms].reduce((corners, object) => {
    const [a, b, c, d, e, f] =
      readOutParameters(mem, 'f32', 6, pointer =>
        fn.FPDFPageObj_GetMatrix(object, pointer),
      ) ?? [];
    return corners.map(({ x, y }) => ({
      x: a * x + c * y + e,
      y: b * x + d * y + f,
    }));
  }, UNIT_SQUARE);
}

function normalizePoint(
  { fn, mem, pageHandle }: PdfiumPage,
  point: Point,
): Point {
  const [x, y] =
    readOutParameters(mem, 'i32', 2, (deviceX, deviceY) =>
      fn.FPDF_PageToDevice(
        pageHandle,
        0,
        0,
        DEVICE_EDGE,
        DEVICE_EDGE,
        0,
        point.x,
        point.y,
        deviceX,
        deviceY,
      ),
    ) ?? [];
  return { x: x / DEVICE_EDGE, y: y / DEVICE_EDGE };
}

function getVisibleBounds(corners: Point[]): Rect {
  const [[x, w], [y, h]] = (['x', 'y'] as const).map(axis => {
    const values = corners.map(corner =>
      Math.min(1, Math.max(0, corner[axis])),
    );
    return [Math.min(...values), Math.max(...values) - Math.min(...values)];
  });
  return { x, y, w, h };
}
