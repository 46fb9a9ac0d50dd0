import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperation } from '../../hooks/useOperation';
import { showSuccessToast } from '../../utils/toasts';
import ListRow from '../ListRow';
import Notice from '../Notice';
import OperationDialog from '../OperationDialog';

export default function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('app');
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useOperation('deleteAccount', {
    errorDisplay: 'inline',
    onSuccess: async () => {
      await backend.signOut();
      showSuccessToast(t('settings.accountDeleted'));
    },
  });

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('settings.deleteAccount')}
        isDestructive
        trailing={null}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <OperationDialog
        isVisible={isConfirming}
        title={t('settings.deleteAccountTitle')}
        message={t('settings.deleteAccountMessage')}
        confirmLabel={t('settings.deleteAccount')}
        mutation={deletion}
        input={{}}
        onClose={() => setIsConfirming(false)}
      >
        <Notice
          icon={TriangleAlert}
          color="warning"
          message={t('settings.subscriptionWarning')}
        />
      </OperationDialog>
    </>
  );
}
