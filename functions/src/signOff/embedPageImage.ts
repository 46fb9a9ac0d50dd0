import type { PDFDocument, PDFImage } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { colors } from '../../../core/theme';

/** Puts transparent artwork on mid-gray, where both white and black are visible. */
export async function embedPageImage(
  document: PDFDocument,
  imageBytes: Buffer,
  longEdgePx: number,
): Promise<PDFImage> {
  const jpeg = await sharp(imageBytes)
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: colors.checkerLight })
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return document.embedJpg(jpeg);
}
