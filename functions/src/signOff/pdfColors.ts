import { rgb, type RGB } from '@cantoo/pdf-lib';

/** `hexColor` has the form `#rrggbb`. */
export function toPdfColor(hexColor: string): RGB {
  const [red, green, blue] = Buffer.from(hexColor.slice(1), 'hex');
  return rgb(red / 255, green / 255, blue / 255);
}
