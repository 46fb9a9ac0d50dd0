import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrintCheckRow } from '../../../core/signOff/describePrintCheck';
import { colors, spacing } from '../../../core/theme';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';

const WARNING_ICON_SIZE = 16;

interface PrintFactRowProps {
  row: PrintCheckRow;
}

export default function PrintFactRow({ row }: PrintFactRowProps): ReactElement {
  return (
    <View accessible testID={`print-check-${row.topic}`} style={styles.row}>
      <View style={styles.fact}>
        <AppText color="textOnRaised" style={commonStyles.shrink}>
          {row.label}
        </AppText>
        <AppText selectable style={commonStyles.shrink}>
          {row.value}
        </AppText>
      </View>
      {row.warning !== undefined && (
        <View style={styles.warning}>
          <TriangleAlert size={WARNING_ICON_SIZE} color={colors.warning} />
          <AppText variant="label" color="warning" style={commonStyles.fill}>
            {row.warning}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  warning: { flexDirection: 'row', gap: spacing.sm },
});
