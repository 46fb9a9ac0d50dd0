import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../core/theme';
import AppText from './AppText';

export default function ListHeading({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.heading}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: spacing.xs, marginVertical: spacing.sm },
});
