import fc from 'fast-check';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../core/limits';
import { findTextError, normalizeText } from '../../../core/textFields';

const anyText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('e', '\u0301', '\u200b', '\r', '\n', ' '),
  ),
});

test.each(['displayName', 'comment'])(
  'normalizing a %s is idempotent',
  field => {
    fc.assert(
      fc.property(anyText, text => {
        const normalized = normalizeText(field, text);
        expect(normalizeText(field, normalized)).toBe(normalized);
      }),
      { seed: 1, numRuns: 2000 },
    );
  },
);

test('a name never contains a line break', () => {
  expect(normalizeText('displayName', ' Print\r\n\u2028buyer ')).toBe(
    'Print buyer',
  );
});

test('a comment keeps its line breaks', () => {
  expect(normalizeText('comment', 'One\r\n\r\nTwo')).toBe('One\n\nTwo');
});

test('invisible characters alone are an empty name', () => {
  expect(findTextError('displayName', '\u200b\u202e ')).toBe(
    'display-name-empty',
  );
});

test('length is counted in code points', () => {
  expect(
    findTextError('displayName', '😀'.repeat(MAX_DISPLAY_NAME_LENGTH)),
  ).toBeNull();
  expect(
    findTextError('displayName', '😀'.repeat(MAX_DISPLAY_NAME_LENGTH + 1)),
  ).toBe('display-name-too-long');
});
