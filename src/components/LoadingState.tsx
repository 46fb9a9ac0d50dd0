import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../core/theme';
import AppText from './AppText';

interface LoadingStateProps {
  message?: string;
}

export default function LoadingState({
  message,
}: LoadingStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={t('loading')}
        size="large"
        color={colors.textSecondary}
      />
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
