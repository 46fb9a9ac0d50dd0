import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasUnsentComments } from '../../cache/draftStore';
import { useCache } from '../../context/CacheContext';
import { useServices } from '../../context/ServicesContext';
import { logError } from '../../utils/logError';
import ConfirmDialog from '../ConfirmDialog';
import ListRow from '../ListRow';

export default function SignOutRow(): ReactElement {
  const { t } = useTranslation('app');
  const { backend } = useServices();
  const { draftStore } = useCache();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    backend.signOut().catch(logError);
  }

  function requestSignOut(): void {
    if (hasUnsentComments(draftStore.getState())) {
      setIsConfirming(true);
    } else {
      signOut();
    }
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('settings.signOut')}
        trailing={null}
        onPress={requestSignOut}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
