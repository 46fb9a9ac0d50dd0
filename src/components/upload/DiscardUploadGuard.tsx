import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ConfirmDialog';

/** While mounted, asks for confirmation before the screen closes. */
export default function DiscardUploadGuard(): ReactNode {
  const { t } = useTranslation('app');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        isVisible
        isDestructive
        title={t('upload.discardTitle')}
        message={t('upload.discardMessage')}
        confirmLabel={t('upload.discard')}
        cancelLabel={t('upload.stay')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
