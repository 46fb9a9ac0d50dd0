import type { Rect } from '../geometry/types';

/** In PostScript points (1/72 inch), after page rotation. */
export interface PhysicalSize {
  widthPt: number;
  heightPt: number;
}

export interface LowResolutionImage {
  /** Normalized to the displayed page. */
  bounds: Rect;
  dpi: number;
}

/** Prepress properties of one page, read from the file while it renders. */
export interface PrintFacts {
  /** Null when the file declares no TrimBox. */
  trimSize: PhysicalSize | null;
  /** Narrowest bleed of the four edges; null when the file declares no TrimBox. */
  bleedPt: number | null;
  lowResolutionImages: LowResolutionImage[];
  unembeddedFonts: string[];
  spotInks: string[];
  hasOverprint: boolean;
  usesCmyk: boolean;
}

export const EMPTY_PRINT_FACTS: PrintFacts = {
  trimSize: null,
  bleedPt: null,
  lowResolutionImages: [],
  unembeddedFonts: [],
  spotInks: [],
  hasOverprint: false,
  usesCmyk: false,
};
