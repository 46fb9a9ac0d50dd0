import { PROCESS_INKS } from './colorSpaces';
import { parseNumberOperands } from './contentOperations';
import type { GraphicsState, Paint } from './graphicsState';

// PDFium composites in RGB and ignores overprint, so each overprinting object
// is redrawn with the blend mode closest to what a press would produce.

/** A blend mode, or `Hidden` for an overprinting object that has no ink. */
export type OverprintEffect = 'Normal' | 'Darken' | 'Multiply' | 'Hidden';

/** The ExtGState resources that rewritten operations refer to. */
export const BLEND_STATES = {
  InkpassNormal: { BM: 'Normal' },
  InkpassDarken: { BM: 'Darken' },
  InkpassMultiply: { BM: 'Multiply' },
};

export function getOverprintEffect(
  state: GraphicsState,
  paint: Paint,
): OverprintEffect {
  const hasOwnBlendMode =
    state.blendMode !== 'Normal' && state.blendMode !== 'Compatible';
  if (!paint.isOverprinting || hasOwnBlendMode) {
    return 'Normal';
  }
  const { family, inks } = paint.inkSet;
  const tints = parseNumberOperands(paint.tintSource);
  const keepsProcessInk =
    family === 'named'
      ? PROCESS_INKS.some(ink => !inks.includes(ink))
      : family === 'deviceCmyk' &&
        state.overprintMode === 1 &&
        tints.includes(0);
  if (!keepsProcessInk) {
    return 'Normal';
  }
  if (tints.length >= inks.length && tints.every(tint => tint === 0)) {
    return 'Hidden';
  }
  // A solid ink printed over itself adds nothing, which only Darken reproduces.
  return tints.includes(1) ? 'Darken' : 'Multiply';
}

/** Rewrites the painting operation `source`. `hiddenSource` keeps its side effects without painting. */
export function applyEffect(
  effect: OverprintEffect,
  source: string,
  hiddenSource: string,
): string {
  switch (effect) {
    case 'Normal':
      return source;
    case 'Hidden':
      return hiddenSource;
    default:
      return `/Inkpass${effect} gs ${source} /InkpassNormal gs`;
  }
}

/** States with equal keys overprint alike, so a form that inherits them is scanned once. */
export function getOverprintKey(state: GraphicsState): string {
  const classifyTint = (tint: number): number =>
    tint > 0 && tint < 1 ? 0.5 : tint;
  return JSON.stringify(state, (key, value: unknown) =>
    key === 'tintSource'
      ? parseNumberOperands(String(value)).map(classifyTint)
      : value,
  );
}
