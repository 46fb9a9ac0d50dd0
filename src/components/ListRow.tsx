import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../core/theme';
import AppText from './AppText';
import { commonStyles, ICON_SIZE } from './commonStyles';
import Touchable, { type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isLoading?: boolean;
}

/** Has no horizontal padding: place it in a ListGroup, a Card or a BottomSheet. */
export default function ListRow({
  title,
  subtitle,
  icon: Icon,
  trailing,
  isDestructive = false,
  isLoading = false,
  disabled,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {Icon && (
        <Icon
          size={ICON_SIZE}
          color={isDestructive ? colors.danger : colors.textOnRaised}
        />
      )}
      <View style={commonStyles.fill}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!props.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable disabled={disabled || isLoading} style={styles.row} {...props}>
      {content}
      {isLoading && <ActivityIndicator aria-hidden color={colors.text} />}
      {trailing === undefined && !isLoading && (
        <ChevronRight size={ICON_SIZE} color={colors.textSecondary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
