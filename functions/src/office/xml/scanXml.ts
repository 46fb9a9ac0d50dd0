import { SaxesParser, type XMLDecl } from 'saxes';
import type { PackagePart } from '../officePackage';
import { decodeXml } from './decodeXml';

const SUPPORTED_ENCODING_PATTERN =
  /^(utf-?(8|16)|(us-)?ascii|iso-8859|windows-125)/i;
/** Illustrator's SVG files declare entities, but only for namespace URIs. */
const HIDDEN_MARKUP_PATTERN = /<!ATTLIST|<!ENTITY[^>]*[<&]|href|&#/;

/** Offsets are character positions in the decoded part. */
export interface XmlElement {
  /** Includes the colon; empty in the default namespace. */
  prefix: string;
  localName: string;
  attributes: Partial<Record<string, string>>;
  parent: XmlElement | undefined;
  /** Text of the element itself, without its descendants'. */
  text: string;
  isSelfClosing: boolean;
  startOffset: number;
  contentOffset: number;
  endOffset: number;
}

export function isXmlTrue(value: string | undefined): boolean {
  return value === '1' || value === 'true';
}

function assertSupportedEncoding({ encoding = 'UTF-8' }: XMLDecl): void {
  if (!SUPPORTED_ENCODING_PATTERN.test(encoding)) {
    throw new Error(`XML encoding ${encoding} is not supported`);
  }
}

function assertNoHiddenMarkup(doctype: string): void {
  if (HIDDEN_MARKUP_PATTERN.test(doctype)) {
    throw new Error('DOCTYPE declares elements or attributes');
  }
}

/** Streams the part and calls `visitElement` at each end tag, so children come first. */
export async function scanXml(
  part: PackagePart,
  visitElement: (element: XmlElement) => void,
): Promise<void> {
  const parser = new SaxesParser();
  let current: XmlElement | undefined;
  let chunk = '';
  let chunkOffset = 0;
  let earlierTagOffset = 0;

  function findTagOffset(beforeOffset: number): number {
    const index = chunk.lastIndexOf('<', beforeOffset - chunkOffset - 1);
    return index === -1 ? earlierTagOffset : chunkOffset + index;
  }

  function appendText(text: string): void {
    if (current) {
      current.text += text;
    }
  }

  // Excel's own VML parts are not well-formed, so LibreOffice judges syntax errors.
  parser.on('error', () => {});
  parser.on('xmldecl', assertSupportedEncoding);
  parser.on('doctype', assertNoHiddenMarkup);
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes, isSelfClosing }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    current = {
      prefix: name.slice(0, -localName.length),
      localName,
      attributes,
      parent: current,
      text: '',
      isSelfClosing,
      startOffset: findTagOffset(parser.position),
      contentOffset: parser.position,
      endOffset: parser.position,
    };
  });
  parser.on('closetag', () => {
    if (current) {
      current.endOffset = parser.position;
      visitElement(current);
      current = current.parent;
    }
  });

  for await (chunk of decodeXml(part)) {
    parser.write(chunk);
    earlierTagOffset = findTagOffset(chunkOffset + chunk.length);
    chunkOffset += chunk.length;
  }
  parser.close();
}

export async function findElements(
  part: PackagePart,
  localName: string,
): Promise<XmlElement[]> {
  const elements: XmlElement[] = [];
  await scanXml(part, element => {
    if (element.localName === localName) {
      elements.push(element);
    }
  });
  return elements;
}
