import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../core/theme';
import AppText from './AppText';

const BADGE_SIZE = 72;

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message?: string;
}

/** `children` are the actions. */
export default function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon size={32} strokeWidth={1.5} color={colors.textOnRaised} />
      </View>
      <AppText variant="section" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
