import escapeHtml from 'escape-html';
import type { PackagePart } from '../officePackage';
import { decodeXml } from './decodeXml';
import type { XmlElement } from './scanXml';

export interface XmlEdit {
  startOffset: number;
  endOffset: number;
  replacement: string;
}

type Attributes = XmlElement['attributes'];

export function formatTag(
  name: string,
  attributes: Attributes,
  isSelfClosing: boolean = true,
): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${escapeHtml(value)}"`,
  );
  return `<${name}${pairs.join('')}${isSelfClosing ? '/' : ''}>`;
}

export function insertXml(offset: number, xml: string): XmlEdit {
  return { startOffset: offset, endOffset: offset, replacement: xml };
}

export function replaceElement(
  { startOffset, endOffset }: XmlElement,
  replacement: string,
): XmlEdit {
  return { startOffset, endOffset, replacement };
}

export function replaceAttributes(
  element: XmlElement,
  attributes: Attributes,
): XmlEdit {
  const name = element.prefix + element.localName;
  return {
    startOffset: element.startOffset,
    endOffset: element.contentOffset,
    replacement: formatTag(name, attributes, element.isSelfClosing),
  };
}

/** The element must not be self-closing. */
export function replaceText(element: XmlElement, text: string): XmlEdit {
  return {
    startOffset: element.contentOffset,
    endOffset: element.endOffset,
    replacement: `${escapeHtml(text)}</${element.prefix}${element.localName}>`,
  };
}

/** Blanks the declared encoding without moving any offset; the default is UTF-8. */
function removeDeclaredEncoding(firstChunk: string): string {
  return firstChunk.replace(
    /^(<\?xml[^>]*?)(encoding\s*=\s*["'][\w-]+["'])/,
    (_match, before: string, encoding: string) =>
      before + ' '.repeat(encoding.length),
  );
}

/** Streams the part with `edits` applied, to be written as UTF-8. Edits must not overlap. */
export async function* editXml(
  part: PackagePart,
  edits: XmlEdit[],
): AsyncGenerator<string> {
  const sortedEdits = edits.toSorted((a, b) => a.endOffset - b.endOffset);
  let editIndex = 0;
  let copiedOffset = 0;
  let chunkOffset = 0;

  for await (const source of decodeXml(part)) {
    const chunk = chunkOffset === 0 ? removeDeclaredEncoding(source) : source;
    const chunkEndOffset = chunkOffset + chunk.length;
    let output = '';
    while (
      editIndex < sortedEdits.length &&
      sortedEdits[editIndex].startOffset <= chunkEndOffset
    ) {
      const edit = sortedEdits[editIndex++];
      output += chunk.slice(
        Math.max(0, copiedOffset - chunkOffset),
        edit.startOffset - chunkOffset,
      );
      output += edit.replacement;
      copiedOffset = edit.endOffset;
    }
    yield output + chunk.slice(Math.max(0, copiedOffset - chunkOffset));
    chunkOffset = chunkEndOffset;
  }
}
