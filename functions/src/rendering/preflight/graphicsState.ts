import {
  DEVICE_CMYK,
  findInkSet,
  getInkSet,
  NO_INKS,
  type InkSet,
} from './colorSpaces';
import { parseNameOperand, parseNumberOperands } from './contentOperations';
import {
  getEntry,
  toBoolean,
  toElements,
  toName,
  toNumber,
  type OptionalObject,
} from './pdfObjects';

const FILL_COLOR_OPERATORS = ['g', 'rg', 'k', 'cs', 'sc', 'scn'];
const STROKE_COLOR_OPERATORS = ['G', 'RG', 'K', 'CS', 'SC', 'SCN'];

export interface Paint {
  inkSet: InkSet;
  /** The operation that set a flat color; empty for images, shadings and patterns. */
  tintSource: string;
  isOverprinting: boolean;
}

/** The parts of the PDF graphics state that bear on overprint. */
export interface GraphicsState {
  fill: Paint;
  stroke: Paint;
  overprintMode: number;
  blendMode: string;
  textRenderMode: number;
}

export function createInitialState(): GraphicsState {
  const paint = { inkSet: NO_INKS, tintSource: '', isOverprinting: false };
  return {
    fill: paint,
    stroke: paint,
    overprintMode: 0,
    blendMode: 'Normal',
    textRenderMode: 0,
  };
}

/** Updates `state` for the operation whose text is `source`. A Paint is replaced, never modified. */
export function applyOperation(
  state: GraphicsState,
  operator: string,
  source: string,
  resources: OptionalObject,
): void {
  if (FILL_COLOR_OPERATORS.includes(operator)) {
    state.fill = selectColor(state.fill, operator, source, resources);
  } else if (STROKE_COLOR_OPERATORS.includes(operator)) {
    state.stroke = selectColor(
      state.stroke,
      operator.toLowerCase(),
      source,
      resources,
    );
  } else if (operator === 'gs') {
    applyParameters(
      state,
      getEntry(resources, 'ExtGState', parseNameOperand(source)),
    );
  } else if (operator === 'Tr') {
    state.textRenderMode = parseNumberOperands(source)[0] ?? 0;
  }
}

function selectColor(
  { inkSet, isOverprinting }: Paint,
  operator: string,
  source: string,
  resources: OptionalObject,
): Paint {
  switch (operator) {
    case 'g':
    case 'rg':
      return { inkSet: NO_INKS, tintSource: '', isOverprinting };
    case 'k':
      return { inkSet: DEVICE_CMYK, tintSource: source, isOverprinting };
    case 'cs': {
      const selected = findInkSet(parseNameOperand(source), resources);
      // Selecting a color space also selects its initial color.
      return {
        inkSet: selected,
        tintSource: selected === DEVICE_CMYK ? '0 0 0 1' : '1',
        isOverprinting,
      };
    }
    default: {
      if (!source.includes('/')) {
        return { inkSet, tintSource: source, isOverprinting };
      }
      const shading = getEntry(
        resources,
        'Pattern',
        parseNameOperand(source),
        'Shading',
      );
      return {
        inkSet: shading ? getInkSet(getEntry(shading, 'ColorSpace')) : inkSet,
        tintSource: '',
        isOverprinting,
      };
    }
  }
}

function applyParameters(
  state: GraphicsState,
  parameters: OptionalObject,
): void {
  const strokeOverprint = toBoolean(getEntry(parameters, 'OP'));
  // OP also sets the fill's flag unless op accompanies it.
  const fillOverprint =
    toBoolean(getEntry(parameters, 'op')) ?? strokeOverprint;
  const [blendMode] = toElements(getEntry(parameters, 'BM'));
  state.fill = setOverprint(state.fill, fillOverprint);
  state.stroke = setOverprint(state.stroke, strokeOverprint);
  state.overprintMode =
    toNumber(getEntry(parameters, 'OPM')) ?? state.overprintMode;
  state.blendMode = toName(blendMode) ?? state.blendMode;
}

function setOverprint(
  paint: Paint,
  isOverprinting: boolean = paint.isOverprinting,
): Paint {
  return { ...paint, isOverprinting };
}
