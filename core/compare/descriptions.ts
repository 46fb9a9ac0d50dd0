import type { TFunction } from 'i18next';
import type { Size } from '../geometry/types';
import { formatMillimeters } from '../i18n/format';
import type {
  LengthUnit,
  PageComparison,
  PageResize,
  PageShift,
} from '../records/comparisons';
import { getDisplayStatus } from './displayStatus';
import type { UnrequestedChange } from './fixCheck';
import type { VersionPair } from './versionPair';

type Translate = TFunction<'compare'>;

/** Displayed as 0.1 mm, so that a real shift never reads as 0 mm. */
const MIN_DISPLAYED_LENGTH_PT = 0.2;

function formatLength(
  length: number,
  unit: LengthUnit,
  locale: string,
): string {
  return unit === 'pt'
    ? formatMillimeters(Math.max(length, MIN_DISPLAYED_LENGTH_PT), locale)
    : String(Math.round(length));
}

function describeShift(
  t: Translate,
  locale: string,
  { x, y, unit }: PageShift,
): string {
  const movements = [
    { distance: Math.abs(x), direction: x > 0 ? 'right' : 'left' },
    { distance: Math.abs(y), direction: y > 0 ? 'down' : 'up' },
  ] as const;
  const [first, second] = movements
    .filter(({ distance }) => distance > 0)
    .map(({ distance, direction }) =>
      t(`shift.${direction}`, {
        length: t(`units.${unit}`, {
          value: formatLength(distance, unit, locale),
        }),
      }),
    );
  return second
    ? t('shift.twoAxes', { first, second })
    : t('shift.oneAxis', { first });
}

function describeResize(
  t: Translate,
  locale: string,
  { unit, sizeA, sizeB, artworkScale }: PageResize,
): string[] {
  const formatSize = ({ width, height }: Size): string =>
    t(`units.${unit}`, {
      value: `${formatLength(width, unit, locale)} × ${formatLength(height, unit, locale)}`,
    });
  const pageSentence = t('resize.page', {
    sizeA: formatSize(sizeA),
    sizeB: formatSize(sizeB),
  });
  const percent = Math.round(100 * (artworkScale ?? 1));
  return percent === 100
    ? [pageSentence]
    : [pageSentence, t('resize.artwork', { percent })];
}

/** Sentences on how the whole page was resized or moved; empty when it was neither. */
export function describeLayoutChange(
  t: Translate,
  locale: string,
  { shift, resize }: PageComparison,
): string[] {
  return [
    ...(resize ? describeResize(t, locale, resize) : []),
    ...(shift ? [describeShift(t, locale, shift)] : []),
  ];
}

export function describePageCountMismatch(
  t: Translate,
  { versionA, versionB }: VersionPair,
): string | null {
  if (versionA.pageCount === versionB.pageCount) {
    return null;
  }
  return t('pageCountMismatch', {
    countA: versionA.pageCount,
    numberA: versionA.number,
    countB: versionB.pageCount,
    numberB: versionB.number,
  });
}

export function describePageStatus(
  t: Translate,
  comparison: PageComparison | undefined,
): string {
  return t(`status.${getDisplayStatus(comparison)}`);
}

export function describeRegion(
  t: Translate,
  { regions }: PageComparison,
  regionIndex: number,
): string {
  return t('changes.position', {
    number: regionIndex + 1,
    total: regions.length,
  });
}

export function describeUnrequestedChange(
  t: Translate,
  locale: string,
  { comparison, regionIndex }: UnrequestedChange<unknown>,
): { title: string; details: string[] } {
  const page = t('page', { ns: 'common', number: comparison.pageIndex + 1 });
  return regionIndex === null
    ? {
        title: `${page} · ${describePageStatus(t, comparison)}`,
        details: describeLayoutChange(t, locale, comparison),
      }
    : {
        title: `${page} · ${describeRegion(t, comparison, regionIndex)}`,
        details: [],
      };
}
