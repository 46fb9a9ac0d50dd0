import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { AppError } from '../../../core/errors';
import { detectFileFormat, FILE_HEADER_BYTES } from '../../../core/fileKinds';
import type { OfficeKind } from '../../../core/records/proofs';
import {
  assertUnpackedSize,
  getUnpackedBytes,
  withOfficePackage,
  type PackagePart,
} from './officePackage';
import { scanXml } from './xml/scanXml';

const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

/** Macro-enabled files, templates and slide shows declare other content types. */
const MAIN_CONTENT_TYPES: [OfficeKind, string][] = [
  ['docx', 'wordprocessingml.document.main+xml'],
  ['xlsx', 'spreadsheetml.sheet.main+xml'],
  ['pptx', 'presentationml.presentation.main+xml'],
];

async function readOfficeKind(
  contentTypesPart: PackagePart,
): Promise<OfficeKind | undefined> {
  let kind: OfficeKind | undefined;
  await scanXml(contentTypesPart, ({ attributes }) => {
    const match = MAIN_CONTENT_TYPES.find(([, contentType]) =>
      attributes.ContentType?.endsWith(contentType),
    );
    kind ??= match?.[0];
  });
  return kind;
}

/**
 * Accepts any ZIP or OLE file. Rejects with the AppError code `unsupported`,
 * `password`, `too-large-unpacked` or `unreadable`.
 */
export async function identifyOfficeFile(path: string): Promise<OfficeKind> {
  const header = await buffer(
    createReadStream(path, { end: FILE_HEADER_BYTES }),
  );
  if (detectFileFormat(header) === 'ole') {
    throw (await readFile(path)).includes(ENCRYPTED_STREAM_NAME)
      ? new AppError('password', 'OOXML package is encrypted')
      : new AppError('unsupported', 'OLE container is not an OOXML package');
  }
  return withOfficePackage(path, async parts => {
    const contentTypesPart = parts.get('[content_types].xml');
    const kind = contentTypesPart && (await readOfficeKind(contentTypesPart));
    if (!kind) {
      throw new AppError('unsupported', 'Archive is not a DOCX, XLSX or PPTX');
    }
    assertUnpackedSize(getUnpackedBytes(parts));
    return kind;
  });
}
