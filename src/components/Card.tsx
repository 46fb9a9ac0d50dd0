import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../core/theme';
import AppText from './AppText';

interface CardProps extends ViewProps {
  title?: string;
}

export default function Card({
  title,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
