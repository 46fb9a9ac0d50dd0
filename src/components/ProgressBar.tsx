import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import type { ColorName } from './AppText';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: ColorName;
}

export default function ProgressBar({
  label,
  fraction,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const percent = Math.ceil(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  // In the flow, Yoga would add the percentage width to a content-sized parent.
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
});
