import type { FileKind, ImageKind, OfficeKind } from './records/proofs';

/** PDF readers accept `%PDF-` anywhere in the first kilobyte. */
export const FILE_HEADER_BYTES = 1024;

/** What the header alone reveals. `zip`, `ole` and `pdf` each cover several file kinds. */
export type FileFormat = ImageKind | 'pdf' | 'zip' | 'ole' | 'postscript';

export const MIME_TYPES: Record<FileKind, string> = {
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  tiff: 'image/tiff',
  pdf: 'application/pdf',
  ai: 'application/illustrator',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
};

const SIGNATURES: [FileFormat, string][] = [
  ['jpeg', '\xff\xd8\xff'],
  ['png', '\x89PNG\r\n\x1a\n'],
  ['tiff', 'II*\0'],
  ['tiff', 'MM\0*'],
  // BigTIFF
  ['tiff', 'II+\0'],
  ['tiff', 'MM\0+'],
  ['zip', 'PK\x03\x04'],
  ['ole', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'],
  ['postscript', '%!PS'],
];

export function detectFileFormat(header: Uint8Array): FileFormat | null {
  const text = decodeHeader(header);
  const match = SIGNATURES.find(([, signature]) => text.startsWith(signature));
  if (match) {
    return match[0];
  }
  if (text.startsWith('RIFF') && text.startsWith('WEBP', 8)) {
    return 'webp';
  }
  return text.includes('%PDF-') ? 'pdf' : null;
}

/** True for the PostScript-based format of Illustrator 8 and earlier, false for EPS. */
export function isLegacyIllustratorHeader(header: Uint8Array): boolean {
  const text = decodeHeader(header);
  return !text.includes(' EPSF') && /%%Creator:.*Illustrator/.test(text);
}

/**
 * The check before an upload. It accepts containers that only the server can
 * tell apart, so that a refusal names the real cause, such as a password.
 */
export function isSupportedHeader(header: Uint8Array): boolean {
  const format = detectFileFormat(header);
  return format === 'postscript'
    ? decodeHeader(header).includes('Illustrator')
    : format !== null;
}

export function isOfficeKind(kind: FileKind | null): kind is OfficeKind {
  return kind === 'docx' || kind === 'xlsx' || kind === 'pptx';
}

// Hermes has no TextDecoder.
function decodeHeader(header: Uint8Array): string {
  return String.fromCharCode(...header.subarray(0, FILE_HEADER_BYTES));
}
