import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createClientId } from '../../../core/clientId';
import type { Thread } from '../../../core/threads/threads';
import { dispatchDraft, useDraftStore } from '../drafts/draftStore';
import { useSendComment } from '../drafts/useSendComment';
import { Composer } from './Composer';

export function ReplyComposer({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation('viewer');
  const threadId = thread.id;
  const replyText = useDraftStore(
    state => state.draft.replyTextsByThreadId[threadId] ?? '',
  );
  const sendComment = useSendComment();

  function setReplyText(text: string): void {
    dispatchDraft({ type: 'set-reply-text', threadId, text });
  }

  function sendReply(body: string): void {
    const { versionId } = thread.comments[0];
    sendComment({
      clientId: createClientId(),
      versionId,
      target: { type: 'reply', threadId },
      body,
    });
    setReplyText('');
  }

  return (
    <Composer
      label={t('composer.replyLabel')}
      placeholder={t('composer.replyPlaceholder')}
      text={replyText}
      onChangeText={setReplyText}
      onSend={sendReply}
    />
  );
}
