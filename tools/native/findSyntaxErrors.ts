import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export type NativeLanguage = 'kotlin' | 'swift';

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting an empty node.
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [node];
  }
  return node.children().flatMap(findErrorNodes);
}

/** Returns the 1-based line number of each syntax error. */
export function findSyntaxErrors(
  language: NativeLanguage,
  source: string,
): number[] {
  const errorNodes = findErrorNodes(parse(language, source).root());
  return errorNodes.map(node => node.range().start.line + 1);
}
