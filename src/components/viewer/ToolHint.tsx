import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MarkKind } from '../../../core/records/feedback';
import { colors, radii, spacing } from '../../../core/theme';
import AppText from '../AppText';

interface ToolHintProps {
  tool: MarkKind;
}

export default function ToolHint({ tool }: ToolHintProps): ReactElement {
  const { t } = useTranslation('viewer');

  return (
    <View aria-live="polite" style={styles.hint}>
      <AppText variant="label" align="center">
        {t(`toolHints.${tool}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
});
