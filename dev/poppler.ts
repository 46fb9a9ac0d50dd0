// Reads PDFs with Poppler, which is independent of the libraries that write them.
import { execFileSync } from 'node:child_process';

function runPoppler(
  command: string,
  options: string[],
  pdf: Uint8Array,
): Buffer {
  return execFileSync(command, options, { input: pdf, maxBuffer: Infinity });
}

/** One string per page, with each run of white space reduced to a space. */
export function readPageTexts(pdf: Uint8Array): string[] {
  const output = runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString();
  const pages = output.split('\f').slice(0, -1);
  return pages.map(text => text.replace(/\s+/g, ' ').trim());
}

/** PostScript names, without their subset prefix. */
export function readFontNames(pdf: Uint8Array): string[] {
  const output = runPoppler('pdffonts', ['-'], pdf).toString();
  const rows = output.trim().split('\n').slice(2);
  return rows.map(row => row.split(' ')[0].replace(/^[A-Z]{6}\+/, ''));
}

/** A PNG of the page as a PDF reader shows it, annotations included. */
export function rasterizePage(
  pdf: Uint8Array,
  pageIndex: number,
  longEdgePx: number = 400,
): Buffer {
  const page = ['-f', String(pageIndex + 1), '-singlefile', '-cropbox'];
  const format = ['-png', '-scale-to', String(longEdgePx)];
  return runPoppler('pdftoppm', [...page, ...format, '-'], pdf);
}
