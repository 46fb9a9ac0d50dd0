// The content parser of pdf-lib reports no offsets and drops inline images, so
// its output cannot be written back.

export interface Operation {
  operator: string;
  /** Offset of the first operand, or of the white space before it. */
  start: number;
  /** Offset just past the operator. */
  end: number;
}

const NAME = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)/;
const NUMBER = /[+-]?(?:\d+\.?\d*|\.\d+)/g;
// Hexadecimal strings and names hold letters that are not operators.
const LETTERED_OPERAND = new RegExp(`<[\\dA-Fa-f\\s]*>|<|${NAME.source}`, 'y');
const COMMENT = /%[^\r\n]*/y;
// A table lookup per character is twice as fast as a regular expression per token.
const IS_OPERATOR_CODE = Array.from({ length: 256 }, (_, code) =>
  /[A-Za-z*'"]/.test(String.fromCharCode(code)),
);
const IS_TOKEN_START_CODE = IS_OPERATOR_CODE.map(
  (isOperator, code) =>
    isOperator || '(</%'.includes(String.fromCharCode(code)),
);
// Image data may contain "EI" by chance, but is then unlikely to continue as text.
const INLINE_IMAGE_END = /EI(?=\s[\s -~]{8}|[\s -~]{0,8}$)/g;

export function forEachOperation(
  content: string,
  onOperation: (operation: Operation) => void,
): void {
  let start = 0;
  let offset = 0;
  while (offset < content.length) {
    if (!IS_TOKEN_START_CODE[content.charCodeAt(offset)]) {
      offset++;
    } else if (content[offset] === '(') {
      offset = findStringEnd(content, offset + 1);
    } else if (content[offset] === '/' || content[offset] === '<') {
      offset = findMatchEnd(LETTERED_OPERAND, content, offset);
    } else {
      // A comment counts as an operator, which keeps it out of the next operands.
      const operatorEnd =
        content[offset] === '%'
          ? findMatchEnd(COMMENT, content, offset)
          : findOperatorEnd(content, offset);
      const operator = content.slice(offset, operatorEnd);
      offset =
        operator === 'ID'
          ? findMatchEnd(INLINE_IMAGE_END, content, operatorEnd)
          : operatorEnd;
      onOperation({ operator, start, end: offset });
      start = offset;
    }
  }
}

/** The first name among the operands, without its slash. */
export function parseNameOperand(source: string): string {
  const name = NAME.exec(source)?.[1] ?? '';
  return name.replace(/#([\da-f]{2})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

export function replaceNameOperand(source: string, name: string): string {
  return source.replace(NAME, `/${name}`);
}

export function parseNumberOperands(source: string): number[] {
  return source.match(NUMBER)?.map(Number) ?? [];
}

function findStringEnd(content: string, start: number): number {
  let offset = start;
  for (let depth = 1; depth > 0 && offset < content.length; offset++) {
    const character = content[offset];
    if (character === '\\') {
      offset++;
    } else if (character === '(') {
      depth++;
    } else if (character === ')') {
      depth--;
    }
  }
  return offset;
}

function findOperatorEnd(content: string, start: number): number {
  let offset = start;
  while (
    offset < content.length &&
    IS_OPERATOR_CODE[content.charCodeAt(offset)]
  ) {
    offset++;
  }
  return offset;
}

function findMatchEnd(pattern: RegExp, content: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(content) ? pattern.lastIndex : content.length;
}
