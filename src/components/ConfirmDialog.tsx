import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ErrorText from './ErrorText';

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText color="textOnRaised">{message}</AppText>
      {children}
      <ErrorText error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </BottomSheet>
  );
}
