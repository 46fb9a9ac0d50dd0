import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { typography } from '../../../core/theme';
import LabeledText from './LabeledText';

interface FingerprintProps {
  sha256: string;
}

export default function Fingerprint({
  sha256,
}: FingerprintProps): ReactElement {
  const { t } = useTranslation('signOff');
  return (
    <LabeledText
      label={t('fingerprint')}
      value={sha256}
      valueStyle={styles.digest}
    />
  );
}

const styles = StyleSheet.create({
  digest: {
    ...typography.label,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
});
