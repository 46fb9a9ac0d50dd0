import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPercentBox } from '../../../core/compare/rects';
import type { Rect } from '../../../core/geometry/types';
import { colors, spacing } from '../../../core/theme';
import AppText from '../AppText';

const OUTLINE_GAP = 3;
const BADGE_SIZE = 18;

interface RegionOutlineProps {
  rect: Rect;
  number?: number;
  isSelected?: boolean;
}

/** A child of `PageOverlay`. It is drawn outside `rect`, so it never hides the change. */
export default function RegionOutline({
  rect,
  number,
  isSelected = false,
}: RegionOutlineProps): ReactElement {
  return (
    <View
      aria-hidden
      testID="change-region"
      style={[styles.region, toPercentBox(rect)]}
    >
      <View style={[styles.outline, isSelected && styles.selected]} />
      {number !== undefined && (
        <View style={styles.badge}>
          <AppText
            variant="caption"
            color="background"
            allowFontScaling={false}
            style={styles.number}
          >
            {number}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_GAP,
    borderWidth: 1.5,
    borderColor: colors.diffHighlight,
    borderRadius: spacing.xs,
    borderTopLeftRadius: 0,
  },
  selected: { borderWidth: 3 },
  badge: {
    position: 'absolute',
    left: -OUTLINE_GAP,
    top: -OUTLINE_GAP - BADGE_SIZE,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.diffHighlight,
  },
  number: { fontWeight: '700' },
});
