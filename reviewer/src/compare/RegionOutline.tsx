import type { ReactNode } from 'react';
import { toPercentBox } from '../../../core/compare/rects';
import type { Rect } from '../../../core/geometry/types';

interface RegionOutlineProps {
  rect: Rect;
  number?: number;
  isSelected?: boolean;
}

export function RegionOutline({
  rect,
  number,
  isSelected,
}: RegionOutlineProps): ReactNode {
  return (
    <div
      aria-hidden
      className="change-region"
      data-number={number}
      data-selected={isSelected}
      style={toPercentBox(rect)}
    />
  );
}
