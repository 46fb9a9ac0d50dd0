import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMegabytes } from '../../../core/i18n/format';
import {
  FREE_MAX_ACTIVE_FILES,
  FREE_MAX_STORAGE_BYTES,
} from '../../../core/limits';
import { spacing } from '../../../core/theme';
import { useUser } from '../../context/SessionContext';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';

interface UsageMeterProps {
  label: string;
  fraction: number;
}

function UsageMeter({ label, fraction }: UsageMeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <AppText aria-hidden variant="label" color="textOnRaised">
        {label}
      </AppText>
      <ProgressBar
        label={label}
        fraction={fraction}
        color={fraction > 1 ? 'warning' : 'accent'}
      />
    </View>
  );
}

export default function QuotaBar(): ReactElement {
  const { t, i18n } = useTranslation('app');
  const { activeFileCount, storageBytes } = useUser();
  return (
    <Card style={styles.card}>
      <UsageMeter
        label={t('quota.files', {
          used: activeFileCount,
          limit: FREE_MAX_ACTIVE_FILES,
        })}
        fraction={activeFileCount / FREE_MAX_ACTIVE_FILES}
      />
      <UsageMeter
        label={t('quota.storage', {
          used: formatMegabytes(storageBytes, i18n.language),
          limit: formatMegabytes(FREE_MAX_STORAGE_BYTES, i18n.language),
        })}
        fraction={storageBytes / FREE_MAX_STORAGE_BYTES}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  meter: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
});
