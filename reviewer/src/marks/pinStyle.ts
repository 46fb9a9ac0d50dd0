import type { CSSProperties } from 'react';
import { getPinAnchor } from '../../../core/geometry/markShapes';
import type { Point } from '../../../core/geometry/types';
import type { MarkShape } from '../../../core/records/feedback';

export function getPositionStyle({ x, y }: Point): CSSProperties {
  return { left: `${100 * x}%`, top: `${100 * y}%` };
}

export function getPinStyle(
  mark: MarkShape & { color: string },
): CSSProperties {
  return { ...getPositionStyle(getPinAnchor(mark)), background: mark.color };
}
