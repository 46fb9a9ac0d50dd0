import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { colors } from '../../core/theme';

const CELL_SIZE = 8;
const PATTERN_SIZE = 2 * CELL_SIZE;

/** Fills its parent. The backdrop for transparent artwork. */
export default function Checkerboard(): ReactElement {
  const patternId = useId();
  const darkCell = {
    width: CELL_SIZE,
    height: CELL_SIZE,
    fill: colors.checkerDark,
  };
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={PATTERN_SIZE}
          height={PATTERN_SIZE}
          patternUnits="userSpaceOnUse"
        >
          <Rect
            width={PATTERN_SIZE}
            height={PATTERN_SIZE}
            fill={colors.checkerLight}
          />
          <Rect {...darkCell} />
          <Rect x={CELL_SIZE} y={CELL_SIZE} {...darkCell} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
