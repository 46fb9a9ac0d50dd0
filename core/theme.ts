import type { FileStatus } from './records/proofs';

export const colors = {
  background: '#111111',
  surface: '#1c1c1e',
  surfaceRaised: '#2c2c2e',
  border: '#333333',
  text: '#ffffff',
  /** Meets 4.5:1 on `background` and `surface` only; use `textOnRaised` elsewhere. */
  textSecondary: '#888888',
  textOnRaised: '#b4b4b8',
  accent: '#0a84ff',
  /** Fill behind white text, which is only 3.6:1 on `accent`. */
  accentFill: '#0071e3',
  danger: '#ff453a',
  success: '#30d158',
  warning: '#ff9f0a',
  scrim: 'rgba(0, 0, 0, 0.6)',
  paper: '#ffffff',
  /** Mid-greys, so that both white and black transparent artwork are visible. */
  checkerLight: '#9a9a9a',
  checkerDark: '#808080',
  diffHighlight: '#ff2d95',
} as const;

export const statusColors: Record<FileStatus, string> = {
  pending: colors.warning,
  approved: colors.success,
  rejected: colors.danger,
  processing: colors.accent,
  failed: colors.danger,
};

export const markColors = {
  red: '#ff453a',
  yellow: '#ffd60a',
  green: '#30d158',
  blue: '#0a84ff',
  purple: '#bf5af2',
} as const;

export const radii = { chip: 6, control: 10, card: 12, sheet: 16 } as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const typography = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;
