import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canRetry, type OutboxEntry } from '../../../core/drafts/outbox';
import { Button } from '../components/Button';
import { ErrorMessage } from '../components/ErrorMessage';
import { SubmitButton } from '../components/SubmitButton';
import { moveToDraft, removeFromOutbox } from '../drafts/draftStore';
import { useSendComment } from '../drafts/useSendComment';

export function SendFailure({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const sendComment = useSendComment();
  return (
    <div className="stack">
      <ErrorMessage code={entry.errorCode} />
      <div className="button-row">
        <Button onClick={() => removeFromOutbox(entry.input.clientId)}>
          {t('comment.discard')}
        </Button>
        {canRetry(entry) ? (
          <SubmitButton
            variant="secondary"
            onClick={() => sendComment(entry.input)}
          >
            {t('common:actions.retry')}
          </SubmitButton>
        ) : (
          <Button onClick={() => moveToDraft(entry)}>
            {t('comment.edit')}
          </Button>
        )}
      </div>
    </div>
  );
}
