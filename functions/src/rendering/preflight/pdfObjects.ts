import { isUtf8 } from 'node:buffer';
import { constants, inflateRawSync } from 'node:zlib';
import {
  decodePDFRawStream,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFStream,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { MEGABYTE } from '../../../../core/limits';
import { ZLIB_HEADER_BYTES } from '../pdfFile';

// Readers that return undefined for a missing or mistyped entry, as viewers
// ignore those. The typed lookups of pdf-lib throw instead.

export type OptionalObject = PDFObject | undefined;

const MAX_CONTENT_STREAM_BYTES = 400 * MEGABYTE;

/** Follows `keys` through nested dictionaries, resolving references. */
export function getEntry(
  object: OptionalObject,
  ...keys: string[]
): OptionalObject {
  return keys.reduce((parent, key) => {
    const dictionary = parent instanceof PDFStream ? parent.dict : parent;
    return dictionary instanceof PDFDict
      ? dictionary.lookup(PDFName.of(key))
      : undefined;
  }, object);
}

/** Pages and form fields inherit some entries from their Parent chain. */
export function getInheritedEntry(
  node: OptionalObject,
  key: string,
): OptionalObject {
  return (
    node &&
    (getEntry(node, key) ?? getInheritedEntry(getEntry(node, 'Parent'), key))
  );
}

/** The elements of an array. Any other object counts as an array of itself. */
export function toElements(object: OptionalObject): OptionalObject[] {
  if (object instanceof PDFArray) {
    return object.asArray().map((_, index) => object.lookup(index));
  }
  return object ? [object] : [];
}

export function toName(object: OptionalObject): string | undefined {
  if (!(object instanceof PDFName)) {
    return undefined;
  }
  const bytes = Buffer.from(object.asBytes());
  return bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1');
}

export function toNumber(object: OptionalObject): number | undefined {
  return object instanceof PDFNumber ? object.asNumber() : undefined;
}

export function toBoolean(object: OptionalObject): boolean | undefined {
  return object instanceof PDFBool ? object.asBoolean() : undefined;
}

/** Decodes a content stream, or an array of them, to one character per byte. */
export function decodeContent(contents: OptionalObject): string {
  return toElements(contents)
    .filter(stream => stream instanceof PDFRawStream)
    .map(stream => decodeStream(stream).toString('latin1'))
    .join('\n');
}

export function decodeStream(stream: PDFRawStream): Buffer {
  const filters = toElements(getEntry(stream, 'Filter')).map(toName);
  if (filters.join() !== 'FlateDecode') {
    return Buffer.from(decodePDFRawStream(stream).decode());
  }
  // Some writers omit the final block or the checksum, and viewers accept that.
  return inflateRawSync(stream.contents.subarray(ZLIB_HEADER_BYTES), {
    chunkSize: Math.max(constants.Z_DEFAULT_CHUNK, stream.contents.length),
    finishFlush: constants.Z_SYNC_FLUSH,
    maxOutputLength: MAX_CONTENT_STREAM_BYTES,
  });
}
