import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callOperation } from '../api/callOperation';
import { Dialog } from '../components/Dialog';
import { RequestError } from '../components/ErrorMessage';
import { SubmitButton } from '../components/SubmitButton';
import { applyChanges } from '../review/reviewStore';
import { openPanel } from './panelFocus';

interface DeleteCommentDialogProps {
  commentId: string;
  onClose: () => void;
}

export function DeleteCommentDialog({
  commentId,
  onClose,
}: DeleteCommentDialogProps): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => callOperation('deleteComment', { commentId }),
    onSuccess: () => {
      applyChanges({ deletedCommentIds: [commentId] });
      openPanel();
    },
  });

  return (
    <Dialog
      title={t('comment.deleteTitle')}
      onClose={onClose}
      onSubmit={mutate}
      action={
        <SubmitButton variant="danger" isBusy={isPending}>
          {t('common:actions.delete')}
        </SubmitButton>
      }
    >
      <p className="secondary-text">{t('comment.deleteMessage')}</p>
      <RequestError error={error} />
    </Dialog>
  );
}
