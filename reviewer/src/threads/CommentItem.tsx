import { Pencil, Trash2 } from 'lucide-react';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAuthorName } from '../../../core/threads/descriptions';
import type { ThreadComment } from '../../../core/threads/threads';
import { IconButton } from '../components/Button';
import { Timestamp } from '../components/Timestamp';
import { dispatchDraft, useDraftStore } from '../drafts/draftStore';
import { CommentEditor } from './CommentEditor';
import { DeleteCommentDialog } from './DeleteCommentDialog';
import { openThread } from './panelFocus';
import { SendFailure } from './SendFailure';

interface CommentItemProps {
  comment: ThreadComment;
  hasActions: boolean;
}

export const CommentItem = memo(function CommentItem({
  comment,
  hasActions,
}: CommentItemProps): ReactNode {
  const { t } = useTranslation('viewer');
  const [isDeleting, setIsDeleting] = useState(false);
  const editText = useDraftStore(({ draft: { edit } }) =>
    edit?.commentId === comment.id ? edit.text : null,
  );

  function setEditText(text: string): void {
    dispatchDraft({ type: 'set-edit', edit: { commentId: comment.id, text } });
  }

  function closeEditor(): void {
    dispatchDraft({ type: 'set-edit', edit: null });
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
        {hasActions && editText === null && (
          <>
            <IconButton
              icon={Pencil}
              label={t('comment.edit')}
              onClick={() => setEditText(comment.body)}
            />
            <IconButton
              icon={Trash2}
              label={t('actions.delete', { ns: 'common' })}
              onClick={() => setIsDeleting(true)}
            />
          </>
        )}
      </div>
      {editText !== null ? (
        <CommentEditor
          comment={comment}
          text={editText}
          onChangeText={setEditText}
          onClose={closeEditor}
        />
      ) : (
        <p className="user-text" dir="auto">
          {comment.body}
        </p>
      )}
      {hasFailed && <SendFailure entry={outboxEntry} />}
      {isDeleting && (
        <DeleteCommentDialog
          commentId={comment.id}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </div>
  );
});
