import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createClientId } from '../../../../core/clientId';
import { canReply } from '../../../../core/threads/permissions';
import type { Thread } from '../../../../core/threads/threads';
import {
  useDraftDispatch,
  useDraftValue,
} from '../../../hooks/viewer/useDraft';
import { useOutbox } from '../../../hooks/viewer/useOutbox';
import { useViewedVersion } from '../ViewerContext';
import Composer from './Composer';

interface ReplyComposerProps {
  thread: Thread;
}

export default function ReplyComposer({
  thread,
}: ReplyComposerProps): ReactElement | null {
  const { t } = useTranslation('viewer');
  const { version, permissions } = useViewedVersion();
  const { sendComment } = useOutbox();
  const dispatch = useDraftDispatch();
  const threadId = thread.id;
  const replyText = useDraftValue(
    draft => draft.replyTextsByThreadId[threadId] ?? '',
  );

  function setReplyText(text: string): void {
    dispatch({ type: 'set-reply-text', threadId, text });
  }

  function sendReply(body: string): void {
    sendComment({
      clientId: createClientId(),
      versionId: version.id,
      target: { type: 'reply', threadId },
      body,
    });
    setReplyText('');
  }

  if (!permissions.isLatestVersion) {
    return null;
  }
  return (
    <Composer
      label={t('composer.replyLabel')}
      placeholder={t('composer.replyPlaceholder')}
      value={replyText}
      submitIcon={ArrowUp}
      submitLabel={t('composer.send')}
      editable={canReply(thread, permissions)}
      onChangeText={setReplyText}
      onSubmit={sendReply}
    />
  );
}
