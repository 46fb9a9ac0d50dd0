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
// Matches an operator or a comment (both captured), or the start of an operand
// that could contain letters. Numbers and brackets need no token.
const TOKEN = new RegExp(
  `([A-Za-z]+\\*?|['"]|%[^\\r\\n]*)|${NAME.source}|<[\\dA-Fa-f\\s]*>|\\(`,
  'g',
);
// Image data may contain "EI" by chance, but is then unlikely to continue as text.
const INLINE_IMAGE_END = /EI(?=\s[\s -~]{8}|[\s -~]{0,8}$)/g;

export function forEachOperation(
  content: string,
  onOperation: (operation: Operation) => void,
): void {
  const tokenPattern = new RegExp(TOKEN);
  let start = 0;
  for (let match; (match = tokenPattern.exec(content));) {
    const [token, operator] = match;
    if (token === '(') {
      tokenPattern.lastIndex = findStringEnd(content, tokenPattern.lastIndex);
    } else if (operator) {
      if (operator === 'ID') {
        tokenPattern.lastIndex = findInlineImageEnd(
          content,
          tokenPattern.lastIndex,
        );
      }
      onOperation({ operator, start, end: tokenPattern.lastIndex });
      start = tokenPattern.lastIndex;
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

function findInlineImageEnd(content: string, start: number): number {
  INLINE_IMAGE_END.lastIndex = start;
  return INLINE_IMAGE_END.test(content)
    ? INLINE_IMAGE_END.lastIndex
    : content.length;
}
