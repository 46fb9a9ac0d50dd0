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

function isExternalFormula(formula: string): boolean {
  return (
    EXTERNAL_FUNCTION_PATTERN.test(formula) ||
    EXTERNAL_WORKBOOK_PATTERN.test(formula)
  );
}

/** One per part: the cells of a shared formula carry only its index, `si`, and not its text. */
export function createFormulaSanitizer(): (
  element: XmlElement,
) => XmlEdit | null {
  const externalSharedIndexes = new Set<string | undefined>();

  return element => {
    const { localName, attributes, parent, text } = element;
    if (!FORMULA_ELEMENT_NAMES.has(localName)) {
      return null;
    }
    const isExternal =
      isExternalFormula(text) ||
      (attributes.t === 'shared' && externalSharedIndexes.has(attributes.si));
    if (isExternal && parent?.localName === 'c') {
      externalSharedIndexes.add(attributes.si);
      // Without its formula, a cell shows the value that the author last saved.
      return replaceElement(element, '');
    }
    const formula = restrictIndirectCalls(text);
    return formula === text ? null : replaceText(element, formula);
  };
}
