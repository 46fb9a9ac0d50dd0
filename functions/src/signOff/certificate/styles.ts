import { PageSizes, type RGB } from '@cantoo/pdf-lib';
import { toPdfColor } from '../pdfColors';

// Lengths are in points.
export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
export const MARGIN = 54;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const LINE_HEIGHT_RATIO = 1.4;

/** The app's colors are made for a dark screen; these are legible on paper. */
export const INKS = {
  text: toPdfColor('#111111'),
  secondary: toPdfColor('#5f5f63'),
  rule: toPdfColor('#d4d4d8'),
  approved: toPdfColor('#17753a'),
  rejected: toPdfColor('#c0261c'),
  pending: toPdfColor('#935700'),
};

export interface TextStyle {
  font: 'regular' | 'bold' | 'monospace';
  size: number;
  color: RGB;
}

export const TEXT_STYLES = {
  title: { font: 'bold', size: 24, color: INKS.text },
  heading: { font: 'bold', size: 13, color: INKS.text },
  strong: { font: 'bold', size: 10.5, color: INKS.text },
  body: { font: 'regular', size: 9.5, color: INKS.text },
  label: { font: 'regular', size: 9.5, color: INKS.secondary },
  digest: { font: 'monospace', size: 9, color: INKS.text },
  caption: { font: 'regular', size: 8, color: INKS.secondary },
} satisfies Record<string, TextStyle>;
