import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeThreadLocation } from '../../../../core/threads/descriptions';
import { filterThreads, type Thread } from '../../../../core/threads/threads';
import type { ViewerState } from '../../../hooks/viewer/useViewerState';
import AppText from '../../AppText';
import { commonStyles } from '../../commonStyles';
import IconButton from '../../IconButton';
import ThreadBadge from '../ThreadBadge';

interface ThreadNavigationProps {
  thread: Thread;
  viewer: ViewerState;
}

export default function ThreadNavigation({
  thread,
  viewer,
}: ThreadNavigationProps): ReactElement {
  const { t } = useTranslation('viewer');
  const listedThreads = filterThreads(viewer.threads, viewer.filter);
  const previous = listedThreads
    .filter(({ number }) => number < thread.number)
    .at(-1);
  const next = listedThreads.find(({ number }) => number > thread.number);
  const location = describeThreadLocation(t, thread);

  return (
    <>
      <IconButton
        icon={ArrowLeft}
        label={t('threads.showAll')}
        onPress={viewer.showThreadList}
      />
      <View
        accessible
        role="heading"
        aria-label={`${t('threads.thread', { number: thread.number })}, ${location}`}
        style={[commonStyles.row, commonStyles.fill]}
      >
        <ThreadBadge number={thread.number} color={thread.mark?.color} />
        <AppText variant="label" numberOfLines={2} style={commonStyles.shrink}>
          {location}
        </AppText>
      </View>
      <IconButton
        icon={ChevronUp}
        label={t('threads.previous')}
        disabled={!previous}
        onPress={previous && (() => viewer.showThread(previous.id, 'zoom'))}
      />
      <IconButton
        icon={ChevronDown}
        label={t('threads.next')}
        disabled={!next}
        onPress={next && (() => viewer.showThread(next.id, 'zoom'))}
      />
    </>
  );
}
