import { DEVICE_CMYK, getInkSet, NO_INKS, type InkSet } from './colorSpaces';
import { parseNameOperand, parseNumberOperands } from './contentOperations';
import {
  getEntry,
  toBoolean,
  toElements,
  toName,
  toNumber,
  type OptionalObject,
} from './pdfObjects';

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

const DEFAULT_PAINT: Paint = {
  inkSet: NO_INKS,
  tintSource: '',
  isOverprinting: false,
};

export const INITIAL_STATE: GraphicsState = {
  fill: DEFAULT_PAINT,
  stroke: DEFAULT_PAINT,
  overprintMode: 0,
  blendMode: 'Normal',
  textRenderMode: 0,
};

/** The state after the operation whose text is `source`. */
export function applyOperation(
  state: GraphicsState,
  operator: string,
  source: string,
  resources: OptionalObject,
): GraphicsState {
  switch (operator) {
    case 'gs':
      return applyParameters(
        state,
        getEntry(resources, 'ExtGState', parseNameOperand(source)),
      );
    case 'Tr':
      return { ...state, textRenderMode: parseNumberOperands(source)[0] ?? 0 };
    case 'g':
    case 'rg':
    case 'k':
    case 'cs':
    case 'sc':
    case 'scn':
      return {
        ...state,
        fill: applyColor(state.fill, operator, source, resources),
      };
    case 'G':
    case 'RG':
    case 'K':
    case 'CS':
    case 'SC':
    case 'SCN':
      return {
        ...state,
        stroke: applyColor(
          state.stroke,
          operator.toLowerCase(),
          source,
          resources,
        ),
      };
    default:
      return state;
  }
}

function applyColor(
  paint: Paint,
  operator: string,
  source: string,
  resources: OptionalObject,
): Paint {
  switch (operator) {
    case 'k':
      return { ...paint, inkSet: DEVICE_CMYK, tintSource: source };
    case 'cs': {
      // Selecting a color space also selects its initial color.
      const name = parseNameOperand(source);
      const inkSet =
        name === 'DeviceCMYK'
          ? DEVICE_CMYK
          : getInkSet(getEntry(resources, 'ColorSpace', name));
      return {
        ...paint,
        inkSet,
        tintSource: inkSet === DEVICE_CMYK ? '0 0 0 1' : '1',
      };
    }
    case 'sc':
    case 'scn': {
      if (!source.includes('/')) {
        return { ...paint, tintSource: source };
      }
      const shading = getEntry(
        resources,
        'Pattern',
        parseNameOperand(source),
        'Shading',
      );
      const inkSet = shading
        ? getInkSet(getEntry(shading, 'ColorSpace'))
        : paint.inkSet;
      return { ...paint, inkSet, tintSource: '' };
    }
    default:
      return { ...paint, inkSet: NO_INKS, tintSource: '' };
  }
}

function applyParameters(
  state: GraphicsState,
  parameters: OptionalObject,
): GraphicsState {
  const strokeOverprint = toBoolean(getEntry(parameters, 'OP'));
  // OP also sets the fill's flag unless op accompanies it.
  const fillOverprint =
    toBoolean(getEntry(parameters, 'op')) ?? strokeOverprint;
  return {
    ...state,
    fill: {
      ...state.fill,
      isOverprinting: fillOverprint ?? state.fill.isOverprinting,
    },
    stroke: {
      ...state.stroke,
      isOverprinting: strokeOverprint ?? state.stroke.isOverprinting,
    },
    overprintMode: toNumber(getEntry(parameters, 'OPM')) ?? state.overprintMode,
    blendMode:
      toName(toElements(getEntry(parameters, 'BM'))[0]) ?? state.blendMode,
  };
}
