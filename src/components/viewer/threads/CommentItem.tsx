import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../../../core/i18n/format';
import { spacing } from '../../../../core/theme';
import { formatAuthorName } from '../../../../core/threads/descriptions';
import { canModifyComment } from '../../../../core/threads/permissions';
import type { ThreadComment } from '../../../../core/threads/threads';
import AppText from '../../AppText';
import { commonStyles } from '../../commonStyles';
import ErrorText from '../../ErrorText';
import { useViewedVersion } from '../ViewerContext';
import FailedCommentActions from './FailedCommentActions';
import OwnCommentActions from './OwnCommentActions';

interface CommentItemProps extends PropsWithChildren {
  comment: ThreadComment;
}

/** `children` are placed beside the author. */
export default function CommentItem({
  comment,
  children,
}: CommentItemProps): ReactElement {
  const { t, i18n } = useTranslation('viewer');
  const { permissions } = useViewedVersion();
  const { outboxEntry } = comment;
  const hasFailed = outboxEntry?.status === 'failed';

  function getCaption(): string {
    if (outboxEntry) {
      return hasFailed ? t('comment.notSent') : t('comment.sending');
    }
    const time = formatDateTime(comment.createdAt, i18n.language);
    return comment.editedAt === null
      ? time
      : `${time} · ${t('comment.edited')}`;
  }

  return (
    <View style={styles.comment}>
      <View style={commonStyles.row}>
        <View accessible style={commonStyles.fill}>
          <AppText variant="label" color="textOnRaised">
            {formatAuthorName(t, comment)}
          </AppText>
          <AppText
            variant="caption"
            color={hasFailed ? 'danger' : 'textSecondary'}
          >
            {getCaption()}
          </AppText>
        </View>
        {children}
      </View>
      <AppText selectable>{comment.body}</AppText>
      <ErrorText error={outboxEntry?.errorCode} />
      {hasFailed && (
        <View style={styles.actions}>
          <FailedCommentActions entry={outboxEntry} />
        </View>
      )}
      {canModifyComment(comment, permissions) && (
        <View style={styles.actions}>
          <OwnCommentActions comment={comment} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -spacing.sm,
    marginVertical: -10,
  },
});
