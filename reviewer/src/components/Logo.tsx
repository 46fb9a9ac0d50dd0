import type { ReactNode } from 'react';
import { CROP_MARKS_PATH, LOGO_VIEW_BOX, TICK_PATH } from '../../../core/logo';
import { colors } from '../../../core/theme';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <svg
      className="logo"
      width={size}
      height={size}
      viewBox={LOGO_VIEW_BOX}
      role="img"
      aria-label="Inkpass"
    >
      <path d={CROP_MARKS_PATH} stroke={colors.text} strokeWidth={2.5} />
      <path d={TICK_PATH} stroke={colors.accent} strokeWidth={6} />
    </svg>
  );
}
