import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../core/theme';
import AppText from './AppText';
import { commonStyles } from './commonStyles';

const BACKGROUND_ALPHA_HEX = '2e';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** A six-digit hex color for the icon and the background. */
  tint?: string;
}

export default function Chip({
  label,
  icon: Icon,
  tint = colors.textOnRaised,
}: ChipProps): ReactElement {
  return (
    <View
      style={[styles.chip, { backgroundColor: tint + BACKGROUND_ALPHA_HEX }]}
    >
      {Icon && <Icon size={14} strokeWidth={2.5} color={tint} />}
      <AppText variant="label" style={commonStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
});
