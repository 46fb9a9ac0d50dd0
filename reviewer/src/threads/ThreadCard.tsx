import { Check } from 'lucide-react';
import {
  memo,
  useEffect,
  useRef,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { describeThreadLocation } from '../../../core/threads/descriptions';
import {
  canModifyComment,
  canReply,
  type PermissionContext,
} from '../../../core/threads/permissions';
import type { Thread } from '../../../core/threads/threads';
import { revealThread, updateView } from '../review/viewStore';
import { CommentItem } from './CommentItem';
import { SELECTED_THREAD_ID } from './panelFocus';
import { ReplyComposer } from './ReplyComposer';
import './threads.css';

interface ThreadCardProps {
  thread: Thread;
  isSelected: boolean;
  permissions: PermissionContext;
}

export const ThreadCard = memo(function ThreadCard({
  thread,
  isSelected,
  permissions,
}: ThreadCardProps): ReactNode {
  const { t } = useTranslation('viewer');
  const cardRef = useRef<HTMLElement>(null);
  const outboxStatus = thread.comments.at(-1)?.outboxEntry?.status;

  useEffect(() => {
    if (isSelected || outboxStatus) {
      cardRef.current?.scrollIntoView({
        block: outboxStatus ? 'end' : 'nearest',
      });
    }
  }, [isSelected, outboxStatus]);

  function toggleSelection(): void {
    if (isSelected) {
      updateView({ selectedThreadId: null });
    } else {
      revealThread(thread);
    }
  }

  function handleCardClick({ target }: MouseEvent): void {
    const isControl =
      target instanceof Element && target.closest('button, form');
    if (!isControl) {
      revealThread(thread);
    }
  }

  const isReplyAllowed =
    permissions.author !== null && canReply(thread, permissions);
  return (
    <article
      ref={cardRef}
      className="thread"
      aria-label={t('threads.thread', { number: thread.number })}
      aria-current={isSelected}
      onClick={handleCardClick}
    >
      <button
        type="button"
        id={isSelected ? SELECTED_THREAD_ID : undefined}
        className="thread-header"
        aria-expanded={isSelected}
        onClick={toggleSelection}
      >
        <span
          className="pin"
          style={{ background: thread.mark?.color }}
          data-whole-file={thread.mark === null}
        >
          {thread.number}
        </span>
        <span className="thread-location">
          {describeThreadLocation(t, thread)}
        </span>
        {thread.isResolved && (
          <span className="thread-resolved">
            <Check size={14} />
            {t('threads.resolved')}
          </span>
        )}
        {isReplyAllowed && !isSelected && !thread.isResolved && (
          <span className="thread-reply-hint">
            {t('reply', { ns: 'reviewer' })}
          </span>
        )}
      </button>
      {thread.comments.map(comment => (
        <CommentItem
          key={comment.id}
          comment={comment}
          hasActions={isSelected && canModifyComment(comment, permissions)}
        />
      ))}
      {isSelected && isReplyAllowed && <ReplyComposer thread={thread} />}
    </article>
  );
});
