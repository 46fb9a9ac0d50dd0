import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadComment } from '../../../../core/threads/threads';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOperation } from '../../../hooks/useOperation';
import { useDraftDispatch } from '../../../hooks/viewer/useDraft';
import OperationDialog from '../../OperationDialog';
import TextButton from '../TextButton';

interface OwnCommentActionsProps {
  comment: ThreadComment;
}

export default function OwnCommentActions({
  comment,
}: OwnCommentActionsProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const isOnline = useIsOnline();
  const dispatch = useDraftDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useOperation('deleteComment', {
    errorDisplay: 'inline',
    onSuccess: () => setIsConfirming(false),
  });
  const commentId = comment.id;

  return (
    <>
      <TextButton
        label={t('comment.edit')}
        color="textSecondary"
        disabled={!isOnline}
        onPress={() =>
          dispatch({
            type: 'set-edit',
            edit: { commentId, text: comment.body },
          })
        }
      />
      <TextButton
        label={t('common:actions.delete')}
        color="textSecondary"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <OperationDialog
        isVisible={isConfirming}
        title={t('comment.deleteTitle')}
        message={t('comment.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        mutation={deletion}
        input={{ commentId }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
