import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MARK_OUTLINE_COLOR,
  PIN_SIZE,
} from '../../../../core/geometry/markPaths';
import { getPinAnchor } from '../../../../core/geometry/markShapes';
import type { Mark } from '../../../../core/records/feedback';
import { colors, MIN_TOUCH_TARGET } from '../../../../core/theme';
import Touchable from '../../Touchable';
import ThreadBadge from '../ThreadBadge';

const TOUCH_PADDING = (MIN_TOUCH_TARGET - PIN_SIZE) / 2;
/** Fits four digits. A fixed size lets Yoga reuse the pin's layout while the page zooms. */
const CONTAINER_WIDTH = 64;

interface PinProps {
  mark: Mark;
  /** Null for a mark that has not been sent. */
  number: number | null;
  isDimmed?: boolean;
  onPress?: () => void;
}

/** A child of `PageOverlay`. Its square corner is on the mark, so it does not hide the spot. */
export default function Pin({
  mark,
  number,
  isDimmed = false,
  onPress,
}: PinProps): ReactElement {
  const { t } = useTranslation('viewer');
  const { x, y } = getPinAnchor(mark);
  const badge = (
    <ThreadBadge
      number={number}
      color={mark.color}
      style={[styles.badge, isDimmed && styles.dimmed]}
    />
  );

  return (
    <View
      testID={`pin-${number ?? 'draft'}`}
      style={[styles.container, { left: `${x * 100}%`, top: `${y * 100}%` }]}
    >
      {onPress ? (
        <Touchable
          aria-label={t('threads.thread', { number })}
          onPress={onPress}
        >
          {badge}
        </Touchable>
      ) : (
        badge
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: CONTAINER_WIDTH,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-start',
    marginLeft: -TOUCH_PADDING,
    marginTop: TOUCH_PADDING - MIN_TOUCH_TARGET,
    pointerEvents: 'box-none',
  },
  badge: {
    margin: TOUCH_PADDING,
    borderWidth: 2,
    borderColor: colors.paper,
    borderBottomLeftRadius: 0,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: MARK_OUTLINE_COLOR,
  },
  dimmed: { opacity: 0.55 },
});
