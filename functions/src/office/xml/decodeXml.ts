import type { PackagePart } from '../officePackage';

/** A package's XML is UTF-8 or UTF-16, with or without a byte order mark. */
export function createXmlDecoder(header: Buffer): TextDecoder {
  if (header[0] === 0xfe || header[0] === 0) {
    return new TextDecoder('utf-16be');
  }
  const isLittleEndian = header[0] === 0xff || header[1] === 0;
  return new TextDecoder(isLittleEndian ? 'utf-16le' : 'utf-8');
}

export async function* decodeXml(part: PackagePart): AsyncGenerator<string> {
  let decoder: TextDecoder | undefined;
  for await (const chunk of part.readChunks()) {
    decoder ??= createXmlDecoder(chunk);
    yield decoder.decode(chunk, { stream: true });
  }
}
