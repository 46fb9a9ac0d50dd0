import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer, text } from 'node:stream/consumers';
import { AppError } from '../../../core/errors';
import type { OfficeKind } from '../../../core/records/proofs';
import { assertUnpackedSize, withOfficePackage } from './officePackage';

const OLE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

const MAIN_CONTENT_TYPES: [OfficeKind, string][] = [
  ['docx', 'wordprocessingml.document.main+xml'],
  ['xlsx', 'spreadsheetml.sheet.main+xml'],
  ['pptx', 'presentationml.presentation.main+xml'],
];

export async function identifyOfficeFile(path: string): Promise<OfficeKind> {
  const header = await buffer(createReadStream(path, { end: 7 }));
  if (header.equals(OLE_SIGNATURE)) {
    throw (await readFile(path)).includes(ENCRYPTED_STREAM_NAME)
      ? new AppError('password', 'OOXML package is encrypted')
      : new AppError('unsupported', 'OLE container is not an OOXML package');
  }
  return withOfficePackage(path, async parts => {
    const part = parts.find(({ name }) => name === '[Content_Types].xml');
    const xml = part ? await text(await part.openStream()) : '';
    const match = MAIN_CONTENT_TYPES.find(([, type]) => xml.includes(type));
    if (!match) {
      throw new AppError('unsupported', 'ZIP archive is not an OOXML package');
    }
    assertUnpackedSize(parts);
    return match[0];
  });
}
