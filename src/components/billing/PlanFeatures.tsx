import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FREE_MAX_STORAGE_BYTES,
  FREE_MAX_VERSIONS,
  MEGABYTE,
} from '../../../core/limits';
import type { Plan } from '../../../core/records/accounts';
import { colors, spacing } from '../../../core/theme';
import AppText from '../AppText';
import { commonStyles, ICON_SIZE } from '../commonStyles';

const FEATURES = ['files', 'versions', 'storage'] as const;
const FREE_LIMITS = {
  freeVersions: FREE_MAX_VERSIONS,
  freeStorageMb: FREE_MAX_STORAGE_BYTES / MEGABYTE,
};

interface PlanFeaturesProps {
  plan: Plan;
}

export default function PlanFeatures({
  plan,
}: PlanFeaturesProps): ReactElement {
  const { t } = useTranslation('billing');
  const iconColor = plan === 'pro' ? colors.accent : colors.textSecondary;
  return (
    <View style={styles.list}>
      {FEATURES.map(feature => (
        <View key={feature} style={commonStyles.row}>
          <Check size={ICON_SIZE} color={iconColor} />
          <AppText style={commonStyles.fill}>
            {t(`${plan}.${feature}`, FREE_LIMITS)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
