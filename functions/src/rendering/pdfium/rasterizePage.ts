import type { Raster, Viewport } from '../pageSource';
import type { PdfiumPage } from './document';
import { withBuffer } from './memory';

const FPDF_BITMAP_BGR = 2;
const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

export function rasterizePage(
  { pdfium, pageHandle, formHandle }: PdfiumPage,
  { size, region }: Viewport,
  isTransparent: boolean,
): Raster {
  const channels = isTransparent ? 4 : 3;
  const stride = region.w * channels;
  const byteLength = stride * region.h;
  return withBuffer(pdfium, byteLength, pointer => {
    pdfium.pdfium.HEAPU8.fill(
      isTransparent ? 0 : 255,
      pointer,
      pointer + byteLength,
    );
    const bitmap = pdfium.FPDFBitmap_CreateEx(
      region.w,
      region.h,
      isTransparent ? FPDF_BITMAP_BGRA : FPDF_BITMAP_BGR,
      pointer,
      stride,
    );
    const renderArguments = [
      bitmap,
      pageHandle,
      -region.x,
      -region.y,
      size.width,
      size.height,
      0,
      FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER,
    ] as const;
    pdfium.FPDF_RenderPageBitmap(...renderArguments);
    pdfium.FPDF_FFLDraw(formHandle, ...renderArguments);
    pdfium.FPDFBitmap_Destroy(bitmap);
    const pixels = pdfium.pdfium.HEAPU8.slice(pointer, pointer + byteLength);
    return { width: region.w, height: region.h, channels, pixels };
  });
}
