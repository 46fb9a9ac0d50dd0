import Diff from 'lucide-react-native/icons/diff';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DISPLAY_STATUS_COLORS,
  type DisplayStatus,
} from '../../../core/compare/displayStatus';
import { colors, spacing } from '../../../core/theme';

const STATUS_ICONS = {
  pending: Ellipsis,
  changed: Diff,
  moved: Move,
  added: Plus,
  removed: Minus,
};

export default function PageStatusIcon({
  status,
}: {
  status: DisplayStatus;
}): ReactNode {
  if (status === 'same') {
    return null;
  }
  const Icon = STATUS_ICONS[status];
  return (
    <View
      style={[styles.badge, { backgroundColor: DISPLAY_STATUS_COLORS[status] }]}
    >
      <Icon size={12} strokeWidth={3} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: 2, borderRadius: spacing.sm },
});
