import fc from 'fast-check';
import {
  getQueryTerm,
  getSearchTerms,
  matchesSearch,
} from '../../../core/search';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

const nameArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 40 }),
  fc.string({ unit: 'grapheme-ascii', maxLength: 120, size: 'max' }),
);

test.each([
  ['Summer menu', 'MEN'],
  ['Summer menu', '  menu   sum '],
  ['Étiquette crème', 'etiquette CREME'],
  ['Etiquette', 'étiq'],
  ['Ulotka Łódź', 'lodz'],
  ['Großplakat', 'GROSSPL'],
  ['Пакування КИЇВ', 'київ'],
  ['box_final-v2.pdf', 'final v2'],
  ['SummerMenu2027', 'menu 2027'],
  ['SummerMenu2027', 'summermenu'],
  ['Verpackungsentwicklungsabteilung', 'verpackungsentwicklungsabt'],
])('finds %j by %j', (name, text) => {
  expect(getSearchTerms(name)).toContain(getQueryTerm(text));
  expect(matchesSearch(name, text)).toBe(true);
});

test.each([
  ['Summer menu', 'summer poster'],
  ['Summer menu', 'mmer'],
  ['Verpackungsentwicklungsabteilung', 'verpackungsentwicklungsplan'],
])('does not match %j by %j', (name, text) => {
  expect(matchesSearch(name, text)).toBe(false);
});

test('text without a word has no query term', () => {
  expect(getQueryTerm(' – ! ')).toBeNull();
});

test('every prefix of a name matches it', () => {
  fc.assert(
    fc.property(nameArbitrary, fc.nat(120), (name, length) =>
      matchesSearch(name, Array.from(name).slice(0, length).join('')),
    ),
  );
});

test('the query term of every prefix of a name is among its search terms', () => {
  fc.assert(
    fc.property(nameArbitrary, fc.nat(120), (name, length) => {
      const term = getQueryTerm(Array.from(name).slice(0, length).join(''));
      fc.pre(term !== null);
      expect(getSearchTerms(name)).toContain(term);
    }),
  );
});
