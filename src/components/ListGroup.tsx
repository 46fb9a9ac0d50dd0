import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../core/theme';
import ListHeading from './ListHeading';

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
      {title !== undefined && <ListHeading>{title}</ListHeading>}
      <View style={styles.card}>
        <View style={styles.rows} {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The negative margin clips the first row's separator.
  rows: { marginTop: -StyleSheet.hairlineWidth, paddingHorizontal: spacing.lg },
});
