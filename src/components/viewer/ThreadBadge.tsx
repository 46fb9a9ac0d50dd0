import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PIN_SIZE } from '../../../core/geometry/markPaths';
import { colors } from '../../../core/theme';
import AppText from '../AppText';

interface ThreadBadgeProps {
  /** Null for a mark that has not been sent. */
  number: number | null;
  /** The mark's color. A thread about the whole file has none. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export default function ThreadBadge({
  number,
  color = colors.textOnRaised,
  style,
}: ThreadBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: color }, style]}>
      {number === null ? (
        <Plus size={14} strokeWidth={3} color={colors.background} />
      ) : (
        <AppText
          variant="caption"
          color="background"
          allowFontScaling={false}
          style={styles.number}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: PIN_SIZE / 2,
  },
  number: { fontWeight: '700' },
});
