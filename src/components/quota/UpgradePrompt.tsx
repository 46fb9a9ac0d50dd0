import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuotaCode } from '../../../core/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import AppText from '../AppText';
import PlanFeatures from '../billing/PlanFeatures';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ArchiveSuggestions from './ArchiveSuggestions';

interface UpgradePromptProps {
  code: QuotaCode;
  fileId?: string;
  onClose: () => void;
}

export default function UpgradePrompt({
  code,
  fileId,
  onClose,
}: UpgradePromptProps): ReactElement {
  const { t } = useTranslation(['app', 'billing']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const canUpgrade = code !== 'quota-fair-use';

  function openPlanScreen(): void {
    onClose();
    navigation.navigate('Plan');
  }

  return (
    <BottomSheet
      isVisible
      title={t(canUpgrade ? 'quota.upgradeTitle' : 'quota.fairUseTitle')}
      onClose={onClose}
    >
      <AppText color="textOnRaised">{getErrorMessage(code)}</AppText>
      {canUpgrade && <PlanFeatures plan="pro" />}
      {canUpgrade && (
        <Button label={t('billing:upgrade')} onPress={openPlanScreen} />
      )}
      {code === 'quota-active-files' && (
        <ArchiveSuggestions blockedFileId={fileId} onSlotFreed={onClose} />
      )}
      {code === 'quota-storage' && (
        <AppText variant="label" color="textSecondary" align="center">
          {t('quota.deleteHint')}
        </AppText>
      )}
    </BottomSheet>
  );
}
