import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { AppError } from '../../../core/errors';
import {
  detectFileFormat,
  FILE_HEADER_BYTES,
  isLegacyIllustratorHeader,
} from '../../../core/fileKinds';
import type { FileKind } from '../../../core/records/proofs';
import { identifyOfficeFile } from '../office/identifyOfficeFile';

/** A `pdf` result may still prove to be `ai` once the document is parsed. */
export async function identifyFile(
  inputPath: string,
  originalName: string,
): Promise<FileKind> {
  const header = await buffer(
    createReadStream(inputPath, { end: FILE_HEADER_BYTES - 1 }),
  );
  if (header.length === 0) {
    throw new AppError('empty-file', 'The file has 0 bytes');
  }
  const hasAiExtension = /\.ai\s*$/i.test(originalName);
  const format = detectFileFormat(header);
  switch (format) {
    case null:
      throw new AppError('unsupported', 'The header matches no known format');
    case 'postscript':
      throw hasAiExtension || isLegacyIllustratorHeader(header)
        ? new AppError('no-pdf-content', 'The Illustrator file is PostScript')
        : new AppError('unsupported', 'The file is PostScript or EPS');
    case 'zip':
    case 'ole':
      return identifyOfficeFile(inputPath);
    case 'pdf':
      return hasAiExtension ? 'ai' : 'pdf';
    default:
      return format;
  }
}
