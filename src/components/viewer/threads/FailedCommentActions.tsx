import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canRetry, type OutboxEntry } from '../../../../core/drafts/outbox';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDraftDispatch } from '../../../hooks/viewer/useDraft';
import { useOutbox } from '../../../hooks/viewer/useOutbox';
import { showInfoToast } from '../../../utils/toasts';
import TextButton from '../TextButton';

interface FailedCommentActionsProps {
  entry: OutboxEntry;
}

export default function FailedCommentActions({
  entry,
}: FailedCommentActionsProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const isOnline = useIsOnline();
  const dispatch = useDraftDispatch();
  const { sendComment, removeEntries } = useOutbox();
  const { input } = entry;

  function moveTextToDraft(): void {
    dispatch({ type: 'append-text', text: input.body });
    removeEntries([input.clientId]);
    showInfoToast(t('comment.movedToDraft'));
  }

  return (
    <>
      {canRetry(entry) ? (
        <TextButton
          label={t('common:actions.retry')}
          disabled={!isOnline}
          onPress={() => sendComment(input)}
        />
      ) : (
        <TextButton label={t('comment.keepText')} onPress={moveTextToDraft} />
      )}
      <TextButton
        label={t('comment.discard')}
        color="textSecondary"
        onPress={() => removeEntries([input.clientId])}
      />
    </>
  );
}
