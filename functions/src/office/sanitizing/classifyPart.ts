import { constants, gunzipSync } from 'node:zlib';
import { detectFileFormat } from '../../../../core/fileKinds';
import { createXmlDecoder } from '../xml/decodeXml';

const ACTIVE_FORMATS: unknown[] = ['ole', 'zip', 'postscript'];
const RTF_SIGNATURE = '{\\rtf';
const BINARY_EPS_SIGNATURE = '\xc5\xd0\xd3\xc6';
const GZIP_SIGNATURE = '\x1f\x8b\x08';

function isXml(header: Buffer): boolean {
  return /^\s*(<[?!\w]|$)/.test(createXmlDecoder(header).decode(header));
}

function isCompressedXml(header: Buffer): boolean {
  return (
    hasSignature(header, GZIP_SIGNATURE) &&
    isXml(gunzipSync(header, { finishFlush: constants.Z_SYNC_FLUSH }))
  );
}

function hasSignature(header: Buffer, signature: string): boolean {
  return header.toString('latin1', 0, signature.length) === signature;
}

/**
 * Classifies by content, as LibreOffice does. An `active` part is a macro project,
 * an embedded document or a picture that can run code or hide links.
 */
export function classifyPart(header: Buffer): 'active' | 'xml' | 'binary' {
  const isActive =
    ACTIVE_FORMATS.includes(detectFileFormat(header)) ||
    hasSignature(header, RTF_SIGNATURE) ||
    hasSignature(header, BINARY_EPS_SIGNATURE) ||
    isCompressedXml(header);
  if (isActive) {
    return 'active';
  }
  return isXml(header) ? 'xml' : 'binary';
}
