import { Pencil, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAuthorName } from '../../../core/threads/descriptions';
import type { ThreadComment } from '../../../core/threads/threads';
import { IconButton } from '../components/Button';
import { Timestamp } from '../components/Timestamp';
import { CommentEditor } from './CommentEditor';
import { DeleteCommentDialog } from './DeleteCommentDialog';
import { openThread } from './panelFocus';
import { SendFailure } from './SendFailure';

interface CommentItemProps {
  comment: ThreadComment;
  hasActions: boolean;
}

export function CommentItem({
  comment,
  hasActions,
}: CommentItemProps): ReactNode {
  const { t } = useTranslation('viewer');
  const [mode, setMode] = useState<'view' | 'edit' | 'delete'>('view');

  function closeEditor(): void {
    setMode('view');
    openThread(comment.threadId);
  }

  const { outboxEntry } = comment;
  const hasFailed = outboxEntry?.status === 'failed';
  return (
    <div className="comment">
      <div className="comment-header">
        <div>
          <strong>{formatAuthorName(t, comment)}</strong>{' '}
          <span className="caption">
            {outboxEntry ? (
              t(hasFailed ? 'comment.notSent' : 'comment.sending')
            ) : (
              <Timestamp time={comment.createdAt} />
            )}
            {comment.editedAt !== null && ` · ${t('comment.edited')}`}
          </span>
        </div>
        {hasActions && mode !== 'edit' && (
          <>
            <IconButton
              icon={Pencil}
              label={t('comment.edit')}
              onClick={() => setMode('edit')}
            />
            <IconButton
              icon={Trash2}
              label={t('actions.delete', { ns: 'common' })}
              onClick={() => setMode('delete')}
            />
          </>
        )}
      </div>
      {mode === 'edit' ? (
        <CommentEditor comment={comment} onClose={closeEditor} />
      ) : (
        <p className="user-text" dir="auto">
          {comment.body}
        </p>
      )}
      {hasFailed && <SendFailure entry={outboxEntry} />}
      {mode === 'delete' && (
        <DeleteCommentDialog
          commentId={comment.id}
          onClose={() => setMode('view')}
        />
      )}
    </div>
  );
}
