import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../../core/theme';
import { canResolveThread } from '../../../../core/threads/permissions';
import type { Thread } from '../../../../core/threads/threads';
import { useDraftValue } from '../../../hooks/viewer/useDraft';
import { useViewedVersion } from '../ViewerContext';
import CommentEditor from './CommentEditor';
import CommentItem from './CommentItem';
import ReplyComposer from './ReplyComposer';
import ResolveButton from './ResolveButton';

interface ThreadDetailProps {
  thread: Thread;
}

export default function ThreadDetail({
  thread,
}: ThreadDetailProps): ReactElement {
  const { permissions } = useViewedVersion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialCommentCount] = useState(thread.comments.length);
  const edit = useDraftValue(draft => draft.edit);
  const isEditing = thread.comments.some(({ id }) => id === edit?.commentId);

  function revealNewReply(): void {
    if (thread.comments.length > initialCommentCount) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealNewReply}
        contentContainerStyle={styles.comments}
      >
        {thread.comments.map((comment, index) => (
          <CommentItem key={comment.id} comment={comment}>
            {index === 0 && (
              <ResolveButton
                thread={thread}
                disabled={!canResolveThread(thread, permissions)}
              />
            )}
          </CommentItem>
        ))}
      </ScrollView>
      {edit && isEditing ? (
        <CommentEditor key={edit.commentId} {...edit} />
      ) : (
        <ReplyComposer thread={thread} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  comments: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
