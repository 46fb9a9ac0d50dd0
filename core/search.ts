const MAX_TERM_LENGTH = 20;

/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

function getWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/\p{L}/gu, letter => LETTER_REPLACEMENTS[letter] ?? letter);
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Also splits compounds, so that "menu" and "2027" find "SummerMenu2027". */
function getNameWords(name: string): string[] {
  const spacedName = name.replace(/\p{Lu}\p{Ll}|\p{N}+/gu, ' $&');
  return [...getWords(name), ...getWords(spacedName)];
}

function getPrefixes(word: string): string[] {
  const characters = Array.from(word).slice(0, MAX_TERM_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** The value of `ProofFile.searchTerms`. */
export function getSearchTerms(name: string): string[] {
  return [...new Set(getNameWords(name).flatMap(getPrefixes))];
}

/**
 * The most selective term of `text`, or null when it has no word. Firestore
 * allows one array-contains filter, so narrow its results with `matchesSearch`.
 */
export function getQueryTerm(text: string): string | null {
  const terms = getWords(text).flatMap(getPrefixes);
  return terms.sort((a, b) => b.length - a.length)[0] ?? null;
}

/** True when every word of `text` starts a word of `name`. */
export function matchesSearch(name: string, text: string): boolean {
  const nameWords = getNameWords(name);
  return getWords(text).every(queryWord =>
    nameWords.some(nameWord => nameWord.startsWith(queryWord)),
  );
}
