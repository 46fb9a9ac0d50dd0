import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { formatMillimeters } from '../i18n/format';
import { MIN_PRINT_IMAGE_DPI } from '../limits';
import type { FileKind } from '../records/proofs';
import type { LabeledValue } from './describeEvidence';
import type { PrintCheck } from './printCheck';

const MAX_LISTED_SIZES = 3;

export interface PrintCheckRow extends LabeledValue {
  topic: 'size' | 'bleed' | 'images' | 'fonts' | 'spotInks' | 'overprint';
  warning?: string;
}

type Translator = TFunction<'signOff'>;

function describeSize(
  t: Translator,
  locale: string,
  check: PrintCheck,
): PrintCheckRow {
  const sizes = uniq(
    check.sizes.map(({ widthPt, heightPt }) =>
      t('printCheck.size', {
        width: formatMillimeters(widthPt, locale),
        height: formatMillimeters(heightPt, locale),
      }),
    ),
  );
  const value =
    sizes.length > MAX_LISTED_SIZES
      ? t('printCheck.mixedSizes', { total: sizes.length })
      : sizes.join('\n');
  return {
    topic: 'size',
    label: t(
      check.bleedPt === null ? 'printCheck.pageSize' : 'printCheck.trimSize',
    ),
    value: value || t('printCheck.noSize'),
  };
}

function describeBleed(
  t: Translator,
  locale: string,
  { bleedPt, risks }: PrintCheck,
): PrintCheckRow {
  return {
    topic: 'bleed',
    label: t('printCheck.bleed'),
    value:
      bleedPt === null
        ? t('printCheck.notDeclared')
        : t('printCheck.length', {
            length: formatMillimeters(bleedPt, locale),
          }),
    warning: risks.bleed ? t('printCheck.warnings.bleed') : undefined,
  };
}

function describeImages(
  t: Translator,
  { lowResolutionImages, risks }: PrintCheck,
): PrintCheckRow {
  const imageCount = lowResolutionImages.length;
  return {
    topic: 'images',
    label: t('printCheck.images', { dpi: MIN_PRINT_IMAGE_DPI }),
    value: imageCount > 0 ? String(imageCount) : t('printCheck.none'),
    warning: risks.images ? t('printCheck.warnings.images') : undefined,
  };
}

function describeFonts(
  t: Translator,
  { unembeddedFonts, risks }: PrintCheck,
): PrintCheckRow {
  return {
    topic: 'fonts',
    label: t('printCheck.fonts'),
    value: unembeddedFonts.join(', ') || t('printCheck.none'),
    warning: risks.fonts ? t('printCheck.warnings.fonts') : undefined,
  };
}

/** Only the rows that apply to `kind`: a photo has no fonts, and a DOCX has no bleed. */
export function describePrintCheck(
  t: Translator,
  locale: string,
  kind: FileKind | null,
  check: PrintCheck,
): PrintCheckRow[] {
  const rows: PrintCheckRow[] = [
    describeSize(t, locale, check),
    describeBleed(t, locale, check),
    describeImages(t, check),
    describeFonts(t, check),
    {
      topic: 'spotInks',
      label: t('printCheck.spotInks'),
      value: check.spotInks.join(', ') || t('printCheck.none'),
    },
    {
      topic: 'overprint',
      label: t('printCheck.overprint'),
      value: t(
        check.hasOverprint
          ? 'printCheck.overprintUsed'
          : 'printCheck.overprintUnused',
      ),
    },
  ];
  const isPdf = kind === 'pdf' || kind === 'ai';
  const isApplicable = {
    size: true,
    bleed: isPdf,
    images: check.sizes.length > 0,
    fonts: isPdf,
    spotInks: isPdf || check.spotInks.length > 0,
    overprint: isPdf,
  };
  return rows.filter(row => isApplicable[row.topic]);
}
