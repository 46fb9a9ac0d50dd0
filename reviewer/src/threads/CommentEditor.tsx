import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewComment } from '../../../core/records/review';
import { callOperation } from '../api/callOperation';
import { parseText } from '../api/parseText';
import { Button } from '../components/Button';
import { RequestError } from '../components/ErrorMessage';
import { SubmitButton } from '../components/SubmitButton';
import { applyChanges } from '../review/reviewStore';

interface CommentEditorProps {
  comment: ReviewComment;
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

async function editComment(
  comment: ReviewComment,
  text: string,
): Promise<void> {
  const body = parseText('comment', text);
  if (body !== comment.body) {
    await callOperation('editComment', { commentId: comment.id, body });
    applyChanges({ comments: [{ ...comment, body, editedAt: Date.now() }] });
  }
}

export function CommentEditor({
  comment,
  text,
  onChangeText,
  onClose,
}: CommentEditorProps): ReactNode {
  const { t } = useTranslation(['common', 'viewer']);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => editComment(comment, text),
    onSuccess: onClose,
  });

  return (
    <form
      className="stack"
      onSubmit={event => {
        event.preventDefault();
        mutate();
      }}
    >
      <textarea
        className="field"
        aria-label={t('viewer:comment.editLabel')}
        rows={3}
        value={text}
        onChange={event => onChangeText(event.target.value)}
        autoFocus
      />
      <RequestError error={error} />
      <div className="button-row">
        <Button onClick={onClose}>{t('actions.cancel')}</Button>
        <SubmitButton isBusy={isPending}>{t('actions.save')}</SubmitButton>
      </div>
    </form>
  );
}
