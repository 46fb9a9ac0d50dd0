import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../core/theme';

const CROP_MARKS_PATH =
  'M14 3v7M3 14h7M50 3v7M54 14h7M14 54v7M3 50h7M50 54v7M54 50h7';
const TICK_PATH = 'M20 33l8.5 8.5L45 23';

interface LogoProps {
  size: number;
}

export default function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={CROP_MARKS_PATH} stroke={colors.text} strokeWidth={2.5} />
      <Path d={TICK_PATH} stroke={colors.accent} strokeWidth={6} />
    </Svg>
  );
}
