import { NULL_PTR } from '@embedpdf/engine-runtime';
import type { Raster, Viewport } from '../pageSource';
import type { PdfiumPage } from './document';
import { withBuffer } from './memory';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const EPDF_RENDER_WIDGETS = 0x8000;

// `format` is FPDFBitmap_BGR or FPDFBitmap_BGRA; `color` is ARGB.
const WHITE_PAPER = { channels: 3, format: 2, color: 0xffffffff } as const;
const TRANSPARENT_PAPER = { channels: 4, format: 4, color: 0 } as const;

export function rasterizePage(
  { fn, mem, pageHandle }: PdfiumPage,
  { size, region }: Viewport,
  isTransparent: boolean,
): Raster {
  const { channels, format, color } = isTransparent
    ? TRANSPARENT_PAPER
    : WHITE_PAPER;
  const { x, y, w: width, h: height } = region;
  const stride = width * channels;
  return withBuffer(mem, stride * height, pointer => {
    const bitmap = fn.FPDFBitmap_CreateEx(
      width,
      height,
      format,
      pointer,
      stride,
    );
    if (bitmap === NULL_PTR) {
      throw new RangeError(`FPDFBitmap_CreateEx(${width}, ${height}) failed`);
    }
    fn.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, color);
    fn.FPDF_RenderPageBitmap(
      bitmap,
      pageHandle,
      -x,
      -y,
      size.width,
      size.height,
      0,
      FPDF_ANNOT | EPDF_RENDER_WIDGETS | FPDF_REVERSE_BYTE_ORDER,
    );
    fn.FPDFBitmap_Destroy(bitmap);
    return {
      width,
      height,
      channels,
      pixels: mem.readBytes(pointer, stride * height),
    };
  });
}
