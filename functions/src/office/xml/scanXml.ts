import { SaxesParser } from 'saxes';
import type { PackagePart } from '../officePackage';
import { decodeXml } from './decodeXml';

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

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function isXmlTrue(value: string | undefined): boolean {
  return value === '1' || value === 'true';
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
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes, isSelfClosing }) => {
    const localName = getLocalName(name);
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
