import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../core/theme';
import AppText from './AppText';

interface ListGroupProps extends Omit<ViewProps, 'style'> {
  title?: string;
}

/** A card of ListRows. */
export default function ListGroup({
  title,
  ...props
}: ListGroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        <View style={styles.rows} {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The negative margin clips the first row's separator.
  rows: { marginTop: -StyleSheet.hairlineWidth, paddingHorizontal: spacing.lg },
});
