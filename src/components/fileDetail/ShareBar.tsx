import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { ProofFile } from '../../../core/records/proofs';
import { colors, spacing } from '../../../core/theme';
import { useServices } from '../../context/ServicesContext';
import { useShareUrl } from '../../hooks/files/useShareUrl';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import Button from '../Button';
import { commonStyles } from '../commonStyles';

interface ShareBarProps {
  file: ProofFile;
}

export default function ShareBar({ file }: ShareBarProps): ReactElement {
  const { t } = useTranslation('app');
  const { clipboard, shareSheet } = useServices();
  const isOnline = useIsOnline();
  const url = useShareUrl(file);

  function showShareError(): void {
    showErrorToast(t('link.shareFailed'));
  }

  function shareLink(): void {
    const message = t('link.shareMessage', { name: file.name });
    shareSheet
      .shareLink({ url, title: file.name, message })
      .catch(showShareError);
  }

  function copyLink(): void {
    clipboard
      .copyText(url)
      .then(() => showSuccessToast(t('link.copied')), showShareError);
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <View style={[commonStyles.contentColumn, styles.buttons]}>
        <Button
          label={t('link.copy')}
          icon={Copy}
          variant="secondary"
          disabled={!isOnline}
          onPress={copyLink}
          style={styles.copyButton}
        />
        <Button
          label={t('link.share')}
          icon={Share}
          disabled={!isOnline}
          onPress={shareLink}
          style={styles.shareButton}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  copyButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  shareButton: { flexGrow: 2, maxWidth: '55%', paddingHorizontal: spacing.md },
});
