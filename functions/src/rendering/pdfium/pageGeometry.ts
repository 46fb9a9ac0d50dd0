import { AppError } from '../../../../core/errors';
import type {
  PhysicalSize,
  PrintFacts,
} from '../../../../core/records/printFacts';
import type { PdfiumDocument } from './document';
import { readOutParameters } from './memory';

// EPDF_PAGE_BOX_TYPE
const MEDIA_BOX = 0;
const CROP_BOX = 1;
const BLEED_BOX = 2;
const TRIM_BOX = 3;

export interface PageGeometry extends Pick<PrintFacts, 'trimSize' | 'bleedPt'> {
  /** The CropBox, rotated and scaled by UserUnit. */
  physicalSize: PhysicalSize;
}

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function readPageGeometry(
  document: PdfiumDocument,
  pageIndex: number,
): PageGeometry {
  const { fn, mem, documentHandle } = document;
  const size = readOutParameters(mem, 'f32', 2, pointer =>
    fn.FPDF_GetPageSizeByIndexF(documentHandle, pageIndex, pointer),
  );
  if (!size?.every(length => length > 0 && Number.isFinite(length))) {
    throw new AppError('unreadable', `Page ${pageIndex} has no valid size`);
  }
  const [userUnit] = readOutParameters(mem, 'f32', 1, pointer =>
    fn.EPDF_GetPageUserUnitByIndex(documentHandle, pageIndex, pointer),
  ) ?? [1];
  const [rotationDegrees] = readOutParameters(mem, 'i32', 1, pointer =>
    fn.EPDF_GetPageRotateByIndex(documentHandle, pageIndex, pointer),
  ) ?? [0];
  // Rounding removes the noise of PDFium's 32-bit floats.
  const toPoints = (length: number): number =>
    Number((length * userUnit).toFixed(3));
  const toPhysicalSize = ([width, height]: number[]): PhysicalSize => ({
    widthPt: toPoints(width),
    heightPt: toPoints(height),
  });

  const trim = readTrim(document, pageIndex);
  const isSideways = rotationDegrees % 180 !== 0;
  return {
    physicalSize: toPhysicalSize(size),
    trimSize:
      trim && toPhysicalSize(isSideways ? trim.size.toReversed() : trim.size),
    bleedPt: trim && toPoints(trim.bleed),
  };
}

function readTrim(
  { fn, mem, documentHandle }: PdfiumDocument,
  pageIndex: number,
): { size: number[]; bleed: number } | null {
  function readBox(boxType: number): Box | null {
    const edges = readOutParameters(mem, 'f32', 4, pointer =>
      fn.EPDF_GetPageBoxByIndex(documentHandle, pageIndex, boxType, pointer),
    );
    return (
      edges && {
        left: edges[0],
        top: edges[1],
        right: edges[2],
        bottom: edges[3],
      }
    );
  }

  const trim = readBox(TRIM_BOX);
  const media = readBox(MEDIA_BOX);
  if (!trim || !media) {
    return null;
  }
  // The BleedBox defaults to the CropBox, and the MediaBox clips both.
  const bleed = readBox(BLEED_BOX) ?? readBox(CROP_BOX) ?? media;
  const margins = [bleed, media].flatMap(outer => [
    trim.left - outer.left,
    trim.bottom - outer.bottom,
    outer.right - trim.right,
    outer.top - trim.top,
  ]);
  return {
    size: [
      Math.min(trim.right, media.right) - Math.max(trim.left, media.left),
      Math.min(trim.top, media.top) - Math.max(trim.bottom, media.bottom),
    ],
    bleed: Math.max(0, Math.min(...margins)),
  };
}
