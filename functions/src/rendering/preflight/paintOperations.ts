import { getInkSet, isSpotInk } from './colorSpaces';
import type { GraphicsState, Paint } from './graphicsState';
import {
  applyEffect,
  getOverprintEffect,
  type OverprintEffect,
} from './overprint';
import { getEntry, toBoolean, type OptionalObject } from './pdfObjects';

// Each function records the inks of one kind of painting operation, and returns
// the text that previews its overprint, or null to leave it as it is.

export interface InkUsage {
  inks: Set<string>;
  /** The inks of the object painted last. */
  lastInks: string[];
  hasOverprint: boolean;
}

type PaintTarget = 'fill' | 'stroke';

/** Each path-painting operator as separate fill and stroke operators. */
export const PATH_PAINT_STEPS = new Map<string, [PaintTarget, string][]>([
  ['f', [['fill', 'f']]],
  ['F', [['fill', 'f']]],
  ['f*', [['fill', 'f*']]],
  ['S', [['stroke', 'S']]],
  ['s', [['stroke', 's']]],
  ['B', createFillAndStroke('f', 'S')],
  ['B*', createFillAndStroke('f*', 'S')],
  ['b', createFillAndStroke('f', 's')],
  ['b*', createFillAndStroke('f*', 's')],
  ['n', []],
]);

/** Indexed by text rendering mode. Modes 4 to 7 repeat these and also clip. */
const TEXT_TARGETS: PaintTarget[][] = [
  ['fill'],
  ['stroke'],
  ['fill', 'stroke'],
  [],
];

function createFillAndStroke(
  fill: string,
  stroke: string,
): [PaintTarget, string][] {
  return [
    ['fill', fill],
    ['stroke', stroke],
  ];
}

function recordPaint(
  usage: InkUsage,
  state: GraphicsState,
  paint: Paint,
): OverprintEffect {
  const effect = getOverprintEffect(state, paint);
  if (usage.lastInks !== paint.inkSet.inks) {
    usage.lastInks = paint.inkSet.inks;
    usage.lastInks.forEach(ink => usage.inks.add(ink));
  }
  usage.hasOverprint ||= effect !== 'Normal';
  return effect;
}

export function paintPath(
  usage: InkUsage,
  state: GraphicsState,
  operator: string,
  pathSource: string,
): string | null {
  const steps = PATH_PAINT_STEPS.get(operator) ?? [];
  const effects = steps.map(([target]) =>
    recordPaint(usage, state, state[target]),
  );
  if (effects.every(effect => effect === 'Normal')) {
    return null;
  }
  return steps
    .map(([, step], index) => applyEffect(effects[index], step, 'n'))
    .join(`\n${pathSource}\n`);
}

export function paintText(
  usage: InkUsage,
  state: GraphicsState,
  source: string,
): string | null {
  const mode = state.textRenderMode;
  const paintMode = mode % TEXT_TARGETS.length;
  const targets = TEXT_TARGETS[paintMode] ?? [];
  const effects = targets.map(target =>
    recordPaint(usage, state, state[target]),
  );
  if (effects.every(effect => effect === 'Normal')) {
    return null;
  }
  const visibleTargets = targets.filter(
    (_, index) => effects[index] !== 'Hidden',
  );
  const visibleMode = TEXT_TARGETS.findIndex(
    candidate => candidate.join() === visibleTargets.join(),
  );
  const visibleSource = `${mode - paintMode + visibleMode} Tr ${source} ${mode} Tr`;
  // Showing text moves the text position, so it cannot be split; the fill decides.
  const effect = effects.find(candidate => candidate !== 'Hidden') ?? 'Hidden';
  return applyEffect(effect, visibleSource, visibleSource);
}

/** Paints an image XObject or a shading. */
export function paintObject(
  usage: InkUsage,
  state: GraphicsState,
  object: OptionalObject,
  source: string,
): string | null {
  const paint = toBoolean(getEntry(object, 'ImageMask'))
    ? state.fill
    : {
        ...state.fill,
        inkSet: getInkSet(getEntry(object, 'ColorSpace')),
        tintSource: '',
      };
  // A transparency flattener draws a shadow on a spot color as the spot color,
  // then an overprinting CMYK image, which leaves the spot plate intact.
  const isOverSpotInk =
    paint.isOverprinting &&
    paint.inkSet.family === 'deviceCmyk' &&
    usage.lastInks.length > 0 &&
    usage.lastInks.every(isSpotInk);
  const ownEffect = recordPaint(usage, state, paint);
  const effect =
    isOverSpotInk && ownEffect === 'Normal' && state.blendMode === 'Normal'
      ? 'Multiply'
      : ownEffect;
  if (effect === 'Normal') {
    return null;
  }
  usage.hasOverprint = true;
  return applyEffect(effect, source, '');
}
