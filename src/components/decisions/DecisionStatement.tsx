import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatDecisionStatement,
  type StatementSubject,
} from '../../../core/decisionStatement';
import { colors, radii, spacing } from '../../../core/theme';
import AppText from '../AppText';

/** The sentence that the server adds to the log. */
export default function DecisionStatement(
  subject: StatementSubject,
): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.statement}>
      <AppText>{formatDecisionStatement(t, subject)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
