import { readFileSync } from 'node:fs';
import { LOCALES } from '../../../core/i18n/locales';
import { APPLICATION_ID } from '../../../core/storeListing';
import { findSyntaxErrors } from '../../../tools/native/findSyntaxErrors';
import { findUnshippedSources } from '../../../tools/native/findUnshippedSources';

function findMatches(path: string, pattern: RegExp) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map(
    match => match[1],
  );
}

test.each([
  ['swift', 'func add(_ a: Int) -> Int { return max(a, 1) }\n'],
  ['kotlin', 'fun add(a: Int): Int { return maxOf(a, 1) }\n'],
] as const)('accepts valid %s', (language, source) => {
  expect(findSyntaxErrors(language, source)).toEqual([]);
});

test.each([
  ['swift', 'func add(_ a: Int) -> Int { return max(a, 1)\n'],
  ['swift', 'func add(_ a: Int) -> Int { return max(a, 1 }\n'],
  ['swift', 'let = 1\n'],
  ['kotlin', 'fun add(a: Int): Int { return maxOf(a, 1)\n'],
  ['kotlin', 'fun add(a: Int): Int { return maxOf(a, 1 }\n'],
  ['kotlin', 'val = 1\n'],
] as const)('rejects the %s source %j', (language, source) => {
  expect(findSyntaxErrors(language, source)).not.toEqual([]);
});

test('reports development and server code in a phone bundle', () => {
  const sources = [
    '__prelude__',
    '/app/index.js',
    '/app/node_modules/library/dev/index.js',
    '/app/dev/endpoints.ts',
    '/app/functions/src/services.ts',
  ];

  expect(findUnshippedSources('/app', sources)).toEqual([
    'dev/endpoints.ts',
    'functions/src/services.ts',
  ]);
});

test('both projects use the application id that the server verifies', () => {
  const androidIds = findMatches(
    'android/app/build.gradle',
    /applicationId "(.*)"/g,
  );
  const iosIds = findMatches(
    'ios/Inkpass.xcodeproj/project.pbxproj',
    /PRODUCT_BUNDLE_IDENTIFIER = (.*);/g,
  );

  expect(androidIds).toEqual([APPLICATION_ID]);
  expect(iosIds).toEqual([APPLICATION_ID, APPLICATION_ID]);
});

test.each(LOCALES)(
  'every iOS permission prompt is translated into %s',
  locale => {
    const expectedKeys = findMatches(
      'ios/Inkpass/Info.plist',
      /<key>(\w+UsageDescription)</g,
    );
    const translatedKeys = findMatches(
      `ios/Inkpass/${locale}.lproj/InfoPlist.strings`,
      /^"(\w+)" = ".+";$/gm,
    );

    expect(expectedKeys).toContain('NSCameraUsageDescription');
    expect(translatedKeys).toEqual(expectedKeys);
  },
);
