import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../core/theme';
import AppText from './AppText';
import { commonStyles, ICON_SIZE } from './commonStyles';
import Touchable, { type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'text',
  secondary: 'text',
  plain: 'accent',
  subtle: 'textSecondary',
  danger: 'danger',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isLoading?: boolean;
}

export default function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colorName = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[colorName]} />}
      {Icon && !isLoading && (
        <Icon size={ICON_SIZE} color={colors[colorName]} style={styles.icon} />
      )}
      <AppText
        variant={variant === 'subtle' ? 'label' : 'bodyStrong'}
        color={colorName}
        align="center"
        style={commonStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  icon: { flexShrink: 0 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surfaceRaised },
  plain: { paddingHorizontal: spacing.sm },
  subtle: { paddingHorizontal: spacing.sm },
  danger: { borderWidth: 1, borderColor: colors.danger },
});
