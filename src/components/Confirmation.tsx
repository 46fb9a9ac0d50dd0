import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import ErrorText from './ErrorText';

export interface ConfirmationProps extends PropsWithChildren {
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

/** The body of a ConfirmDialog, for a sheet that is already open. */
export default function Confirmation({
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
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}
