import { replaceElement, replaceText, type XmlEdit } from '../xml/editXml';
import type { XmlElement } from '../xml/scanXml';

/** Cells, conditional formats, validations and named ranges. */
const FORMULA_ELEMENT_NAMES = new Set([
  'f',
  'formula',
  'formula1',
  'formula2',
  'definedName',
]);

const EXTERNAL_FUNCTION_PATTERN =
  /\b(WEBSERVICE|DDE|INFO)\s*\(|\bCELL\s*\(\s*"filename"/i;
/** Matches `[1]Sheet!A1`, but not the table column `Sales[2024]`. */
const EXTERNAL_WORKBOOK_PATTERN = /\[\d+\][^[\]!,()]*!/;

const TOKEN_PATTERN = /"[^"]*"|'[^']*'|\bINDIRECT\s*\(|[(){}[\],]/gi;
const ARGUMENT_PREFIX = 'SUBSTITUTE(SUBSTITUTE(';
const ARGUMENT_SUFFIX = ',"/",""),"\\","")';

/**
 * INDIRECT can compute the address of another file. This strips path separators,
 * which no sheet name contains, from its first argument at calculation time.
 */
export function restrictIndirectCalls(formula: string): string {
  const isWrappedByDepth: boolean[] = [];
  return formula.replace(TOKEN_PATTERN, token => {
    if (/^["']/.test(token)) {
      return token;
    }
    if (/[({[]$/.test(token)) {
      const isIndirect = token.length > 1;
      isWrappedByDepth.push(isIndirect);
      return isIndirect ? token + ARGUMENT_PREFIX : token;
    }
    const isWrapped = isWrappedByDepth.pop();
    if (token === ',') {
      isWrappedByDepth.push(false);
    }
    return isWrapped ? ARGUMENT_SUFFIX + token : token;
  });
}

export function sanitizeFormula(element: XmlElement): XmlEdit | null {
  const { localName, parent, text } = element;
  if (!FORMULA_ELEMENT_NAMES.has(localName)) {
    return null;
  }
  const isExternal =
    EXTERNAL_FUNCTION_PATTERN.test(text) ||
    EXTERNAL_WORKBOOK_PATTERN.test(text);
  if (isExternal && parent?.localName === 'c') {
    // Without its formula, a cell shows the value that the author last saved.
    return replaceElement(element, '');
  }
  const formula = restrictIndirectCalls(text);
  return formula === text ? null : replaceText(element, formula);
}
