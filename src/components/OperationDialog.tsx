import type { UseMutationResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import ConfirmDialog from './ConfirmDialog';

interface OperationDialogProps<Result, Input> extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  mutation: UseMutationResult<Result, Error, Input>;
  input: Input;
  onClose: () => void;
}

/** Confirms an irreversible operation, and stays open to show its progress or error. */
export default function OperationDialog<Result, Input>({
  mutation,
  input,
  onClose,
  ...props
}: OperationDialogProps<Result, Input>): ReactElement {
  const isOnline = useIsOnline();

  function closeDialog(): void {
    if (!mutation.isPending) {
      mutation.reset();
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      isLoading={mutation.isPending}
      isConfirmDisabled={!isOnline}
      error={mutation.error}
      onConfirm={() => mutation.mutate(input)}
      onCancel={closeDialog}
      {...props}
    />
  );
}
