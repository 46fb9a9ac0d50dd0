import type { ReactElement } from 'react';
import BottomSheet from './BottomSheet';
import Confirmation, { type ConfirmationProps } from './Confirmation';

interface ConfirmDialogProps extends ConfirmationProps {
  isVisible: boolean;
  title: string;
}

export default function ConfirmDialog({
  isVisible,
  title,
  ...props
}: ConfirmDialogProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={props.onCancel}>
      <Confirmation {...props} />
    </BottomSheet>
  );
}
