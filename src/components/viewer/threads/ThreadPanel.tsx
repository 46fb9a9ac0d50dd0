import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../../../core/theme';
import type { ViewerState } from '../../../hooks/viewer/useViewerState';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import NewThreadComposer from './NewThreadComposer';
import ThreadDetail from './ThreadDetail';
import ThreadList from './ThreadList';
import ThreadNavigation from './ThreadNavigation';

interface ThreadPanelProps {
  viewer: ViewerState;
  /** Omitted for the side panel, which cannot be closed. */
  onClose?: () => void;
}

export default function ThreadPanel({
  viewer,
  onClose,
}: ThreadPanelProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const thread = viewer.selectedThread;

  return (
    <View testID="thread-panel" style={styles.panel}>
      <View style={styles.header}>
        {thread ? (
          <ThreadNavigation thread={thread} viewer={viewer} />
        ) : (
          <AppText variant="section" style={styles.title}>
            {t('threads.title')}
          </AppText>
        )}
        {onClose && (
          <IconButton
            icon={X}
            label={t('common:actions.close')}
            color="textOnRaised"
            onPress={onClose}
          />
        )}
      </View>
      {thread ? (
        <ThreadDetail key={thread.comments[0].clientId} thread={thread} />
      ) : (
        <>
          <ThreadList viewer={viewer} />
          <NewThreadComposer onSend={viewer.showThread} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1 },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.md },
});
