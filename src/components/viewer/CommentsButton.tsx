import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../../core/theme';
import { filterThreads, hasFailedComment } from '../../../core/threads/threads';
import type { ViewerState } from '../../hooks/viewer/useViewerState';
import Button from '../Button';

interface CommentsButtonProps {
  viewer: ViewerState;
}

export default function CommentsButton({
  viewer,
}: CommentsButtonProps): ReactElement {
  const { t } = useTranslation('viewer');
  const threadCount = filterThreads(viewer.threads, viewer.filter).length;
  const hasFailure = viewer.threads.some(hasFailedComment);

  return (
    <Button
      icon={hasFailure ? CircleAlert : MessageSquare}
      variant={hasFailure ? 'danger' : 'primary'}
      label={String(threadCount)}
      aria-label={t('threads.title')}
      accessibilityValue={{
        text: hasFailure ? t('comment.notSent') : String(threadCount),
      }}
      onPress={viewer.showThreadList}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  },
});
