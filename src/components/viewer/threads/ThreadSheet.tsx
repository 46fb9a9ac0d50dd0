import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  colors,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../../../core/theme';
import { useAndroidBackButton } from '../../../hooks/viewer/useAndroidBackButton';

/** Fractions of the window's height. */
const COLLAPSED_HEIGHT = 0.5;
const EXPANDED_HEIGHT = 0.8;
/** Leaves room for a comment between the header and the composer on a small phone. */
const MIN_HEIGHT_LIMIT = 320;
const MIN_DRAG_DISTANCE = 48;
const SLIDE_TIMING = { duration: 200 };

interface ThreadSheetProps extends PropsWithChildren {
  onClose: () => void;
}

/** Part of the layout, not a modal: the page stays interactive and the keyboard pushes both up. */
export default function ThreadSheet({
  onClose,
  children,
}: ThreadSheetProps): ReactElement {
  const window = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const offsetY = useSharedValue(window.height * COLLAPSED_HEIGHT);
  const maxHeight = Math.max(
    MIN_HEIGHT_LIMIT,
    window.height * (isExpanded ? EXPANDED_HEIGHT : COLLAPSED_HEIGHT),
  );
  useAndroidBackButton(onClose);

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  function finishDrag(translationY: number): void {
    if (translationY > MIN_DRAG_DISTANCE && !isExpanded) {
      onClose();
    } else if (Math.abs(translationY) > MIN_DRAG_DISTANCE) {
      setIsExpanded(translationY < 0);
    }
  }

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      scheduleOnRN(finishDrag, translationY);
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { maxHeight }, animatedStyle]}
    >
      {children}
      <View style={styles.handleRow}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handleTarget}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleRow: { position: 'absolute', top: 0, alignSelf: 'center' },
  handleTarget: {
    width: 56,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    paddingTop: 6,
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.textSecondary,
  },
});
