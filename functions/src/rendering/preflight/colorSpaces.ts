import {
  getEntry,
  toElements,
  toName,
  toNumber,
  type OptionalObject,
} from './pdfObjects';

export const PROCESS_INKS = ['Cyan', 'Magenta', 'Yellow', 'Black'];

/** The inks that a color space paints with. */
export interface InkSet {
  /** `named` is Separation or DeviceN. `other` replaces every process ink beneath it. */
  family: 'deviceCmyk' | 'named' | 'other';
  inks: string[];
}

export const DEVICE_CMYK: InkSet = { family: 'deviceCmyk', inks: PROCESS_INKS };
export const NO_INKS: InkSet = { family: 'other', inks: [] };

const DEVICE_INK_SETS = new Map([
  ['DeviceGray', NO_INKS],
  ['DeviceRGB', NO_INKS],
  ['DeviceCMYK', DEVICE_CMYK],
]);

/** Resolves the color space name that a content stream uses. */
export function findInkSet(name: string, resources: OptionalObject): InkSet {
  return (
    DEVICE_INK_SETS.get(name) ??
    getInkSet(getEntry(resources, 'ColorSpace', name))
  );
}

export function getInkSet(colorSpace: OptionalObject): InkSet {
  const [family, parameter] = toElements(colorSpace);
  switch (toName(family)) {
    case 'DeviceCMYK':
      return DEVICE_CMYK;
    case 'ICCBased':
      return toNumber(getEntry(parameter, 'N')) === PROCESS_INKS.length
        ? { family: 'other', inks: PROCESS_INKS }
        : NO_INKS;
    case 'Indexed':
    case 'Pattern':
      return getInkSet(parameter);
    case 'Separation':
    case 'DeviceN': {
      const names = toElements(parameter).flatMap(name => toName(name) ?? []);
      // "All" is the registration color, which marks every plate.
      return names.includes('All')
        ? NO_INKS
        : { family: 'named', inks: names.filter(name => name !== 'None') };
    }
    default:
      return NO_INKS;
  }
}

/** An unknown color space counts as one component. */
export function getComponentCount(colorSpace: OptionalObject): number {
  const [family, parameter] = toElements(colorSpace);
  switch (toName(family)) {
    case 'DeviceRGB':
    case 'CalRGB':
    case 'Lab':
      return 3;
    case 'DeviceCMYK':
      return PROCESS_INKS.length;
    case 'ICCBased':
      return toNumber(getEntry(parameter, 'N')) ?? 1;
    case 'DeviceN':
      return toElements(parameter).length;
    default:
      return 1;
  }
}

export function isSpotInk(ink: string): boolean {
  return !PROCESS_INKS.includes(ink);
}
