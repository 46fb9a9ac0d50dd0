import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../core/theme';
import {
  describeThreadLocation,
  formatAuthorName,
} from '../../../../core/threads/descriptions';
import {
  hasFailedComment,
  type Thread,
} from '../../../../core/threads/threads';
import type { ViewerState } from '../../../hooks/viewer/useViewerState';
import AppText from '../../AppText';
import { commonStyles } from '../../commonStyles';
import Touchable from '../../Touchable';
import ThreadBadge from '../ThreadBadge';

interface ThreadRowProps {
  thread: Thread;
  onSelect: ViewerState['showThread'];
}

function ThreadRow({ thread, onSelect }: ThreadRowProps): ReactElement {
  const { t } = useTranslation('viewer');
  const [firstComment] = thread.comments;
  const replyCount = thread.comments.length - 1;

  return (
    <Touchable onPress={() => onSelect(thread.id, 'zoom')} style={styles.row}>
      <ThreadBadge number={thread.number} color={thread.mark?.color} />
      <View style={styles.content}>
        <View style={commonStyles.row}>
          <AppText
            variant="label"
            color="textOnRaised"
            numberOfLines={1}
            style={commonStyles.fill}
          >
            {formatAuthorName(t, firstComment)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeThreadLocation(t, thread)}
          </AppText>
        </View>
        <AppText
          numberOfLines={2}
          color={thread.isResolved ? 'textSecondary' : 'text'}
        >
          {firstComment.body}
        </AppText>
        <View style={commonStyles.wrappingRow}>
          {replyCount > 0 && (
            <AppText variant="caption" color="accent">
              {t('threads.replyCount', { count: replyCount })}
            </AppText>
          )}
          {thread.isResolved && (
            <AppText variant="caption" color="success">
              {t('threads.resolved')}
            </AppText>
          )}
          {hasFailedComment(thread) && (
            <AppText variant="caption" color="danger">
              {t('comment.notSent')}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

export default memo(ThreadRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 2 },
});
