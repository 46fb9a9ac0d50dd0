import { uniq } from 'es-toolkit';
import type { LowResolutionImage, PhysicalSize } from '../records/printFacts';
import type { FileKind, Page } from '../records/proofs';

/** Just under 2 mm, the least bleed that printers commonly accept. */
const MIN_BLEED_PT = 5.5;
const QUARTER_INCH_PT = 18;
const PAPER_RATIO_TOLERANCE = 0.01;

export interface PlacedImage extends LowResolutionImage {
  page: Page;
}

export type PrintRisk = 'bleed' | 'images' | 'fonts';

/** The print facts of all pages together. */
export interface PrintCheck {
  /** Per page: its trim size, else its full size. Pages without either are left out. */
  sizes: PhysicalSize[];
  /** The narrowest of any page; null when no page declares a TrimBox. */
  bleedPt: number | null;
  /** Lowest resolution first. */
  lowResolutionImages: PlacedImage[];
  unembeddedFonts: string[];
  spotInks: string[];
  hasOverprint: boolean;
  risks: Record<PrintRisk, boolean>;
}

/** A TrimBox alone proves nothing: Illustrator gives one to a web banner too. */
function isPreparedForPress({ printFacts }: Page): boolean {
  return (
    printFacts.usesCmyk ||
    printFacts.spotInks.length > 0 ||
    (printFacts.bleedPt ?? 0) > 0
  );
}

/** Screen artwork is exported at one point per pixel, at a size that is no ISO or US paper. */
function hasPixelSize({ physicalSize }: Page): boolean {
  if (!physicalSize) {
    return true;
  }
  const edges = [physicalSize.widthPt, physicalSize.heightPt];
  const ratio = Math.max(...edges) / Math.min(...edges);
  const isPaperSize =
    Math.abs(ratio - Math.SQRT2) < PAPER_RATIO_TOLERANCE ||
    edges.every(edge => edge % QUARTER_INCH_PT === 0);
  return edges.every(Number.isInteger) && !isPaperSize;
}

/** Artwork with a transparent surround, such as a logo, is placed and not trimmed. */
function lacksBleed({
  printFacts: { bleedPt },
  hasTransparency,
}: Page): boolean {
  return bleedPt !== null && bleedPt < MIN_BLEED_PT && !hasTransparency;
}

export function buildPrintCheck(
  kind: FileKind | null,
  pages: readonly Page[],
): PrintCheck {
  const facts = pages.map(page => page.printFacts);
  const bleeds = facts.flatMap(({ bleedPt }) => bleedPt ?? []);
  const unembeddedFonts = uniq(facts.flatMap(item => item.unembeddedFonts));
  const lowResolutionImages = pages
    .flatMap(page =>
      page.printFacts.lowResolutionImages.map(image => ({ ...image, page })),
    )
    .sort((a, b) => a.dpi - b.dpi);
  const isForPress = pages.some(isPreparedForPress);
  const isForScreen =
    !isForPress && (kind === 'pptx' || pages.every(hasPixelSize));

  return {
    sizes: pages.flatMap(
      page => page.printFacts.trimSize ?? page.physicalSize ?? [],
    ),
    bleedPt: bleeds.length > 0 ? Math.min(...bleeds) : null,
    lowResolutionImages,
    unembeddedFonts,
    spotInks: uniq(facts.flatMap(item => item.spotInks)),
    hasOverprint: facts.some(item => item.hasOverprint),
    risks: {
      bleed: isForPress && pages.some(lacksBleed),
      images: lowResolutionImages.length > 0 && !isForScreen,
      fonts: unembeddedFonts.length > 0,
    },
  };
}
