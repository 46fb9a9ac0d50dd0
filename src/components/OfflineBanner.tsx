import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../core/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import AppText from './AppText';
import { commonStyles } from './commonStyles';

export default function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[commonStyles.row, styles.banner]}
    >
      <WifiOff size={16} color={colors.warning} />
      <AppText variant="label" style={commonStyles.shrink}>
        {t('offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
});
