import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CROP_MARKS_PATH, LOGO_VIEW_BOX, TICK_PATH } from '../../core/logo';
import { colors } from '../../core/theme';

interface LogoProps {
  size: number;
}

export default function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={LOGO_VIEW_BOX}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={CROP_MARKS_PATH} stroke={colors.text} strokeWidth={2.5} />
      <Path d={TICK_PATH} stroke={colors.accent} strokeWidth={6} />
    </Svg>
  );
}
