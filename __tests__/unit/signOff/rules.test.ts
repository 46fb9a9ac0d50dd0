import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  EMPTY_PRINT_FACTS,
  type PrintFacts,
} from '../../../core/records/printFacts';
import type { Page } from '../../../core/records/proofs';
import { formatNumberRanges } from '../../../core/signOff/formatNumberRanges';
import { buildPrintCheck } from '../../../core/signOff/printCheck';
import { verifyDigest } from '../../../core/signOff/verifyDigest';
import { buildPage, buildVersion } from '../../app/support/records';

describe('buildPrintCheck', () => {
  const lowResolutionImages = [{ dpi: 72, bounds: { x: 0, y: 0, w: 1, h: 1 } }];

  function createPage(facts: Partial<PrintFacts>, page: Partial<Page> = {}) {
    return buildPage({
      ...page,
      printFacts: { ...EMPTY_PRINT_FACTS, ...facts },
    });
  }

  test('warns of nothing on a web banner', () => {
    const banner = createPage(
      { bleedPt: 0, lowResolutionImages },
      { physicalSize: { widthPt: 728, heightPt: 90 } },
    );

    expect(buildPrintCheck('pdf', [banner]).risks).toEqual({
      bleed: false,
      images: false,
      fonts: false,
    });
  });

  test.each([
    ['CMYK artwork without bleed', { usesCmyk: true, bleedPt: 0 }, {}, true],
    ['a bleed of 1 mm', { bleedPt: 2.83 }, {}, true],
    ['a bleed of 2 mm', { usesCmyk: true, bleedPt: 5.67 }, {}, false],
    ['a file without a TrimBox', { usesCmyk: true }, {}, false],
    [
      'a transparent logo',
      { usesCmyk: true, bleedPt: 0 },
      { hasTransparency: true },
      false,
    ],
  ])('judges the bleed risk of %s', (_name, facts, page, expected) => {
    expect(buildPrintCheck('pdf', [createPage(facts, page)]).risks.bleed).toBe(
      expected,
    );
  });

  test.each([
    ['A4', { widthPt: 595, heightPt: 842 }],
    ['Letter', { widthPt: 612, heightPt: 792 }],
  ])('warns of a low-resolution picture on RGB %s', (_name, physicalSize) => {
    const page = createPage({ lowResolutionImages }, { physicalSize });

    expect(buildPrintCheck('pdf', [page]).risks.images).toBe(true);
  });

  test('merges the facts of all pages', () => {
    const check = buildPrintCheck('pdf', [
      createPage({ bleedPt: 9, spotInks: ['Gold'] }),
      createPage({
        bleedPt: 6,
        spotInks: ['Gold', 'Varnish'],
        hasOverprint: true,
      }),
    ]);

    expect(check).toMatchObject({
      bleedPt: 6,
      spotInks: ['Gold', 'Varnish'],
      hasOverprint: true,
    });
  });
});

describe('verifyDigest', () => {
  const approved = buildVersion({ sha256: 'aa', decision: 'approved' });

  test('lets the newest of several identical versions decide', () => {
    const rejected = buildVersion({
      number: 2,
      sha256: 'aa',
      decision: 'rejected',
    });

    expect(verifyDigest('aa', [approved, rejected])).toEqual({
      outcome: 'rejected',
      matches: [rejected, approved],
    });
  });

  test('does not treat a failed upload as a newer version', () => {
    const failed = buildVersion({
      number: 2,
      sha256: null,
      renderState: 'failed',
    });

    expect(verifyDigest('aa', [approved, failed]).outcome).toBe('approved');
  });
});

test('formatNumberRanges lists exactly the given numbers', () => {
  const numberLists = fc.array(fc.integer({ min: 1, max: 12 }), {
    minLength: 1,
  });

  fc.assert(
    fc.property(numberLists, numbers => {
      const expanded = formatNumberRanges(numbers)
        .split(', ')
        .flatMap(item => {
          const [first, last = first] = item.split('–').map(Number);
          return range(first, last + 1);
        });

      expect(expanded).toEqual([...new Set(numbers)].sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});
