import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../../core/theme';
import {
  filterThreads,
  THREAD_FILTERS,
} from '../../../../core/threads/threads';
import { useCanComment } from '../../../hooks/viewer/useDraft';
import type { ViewerState } from '../../../hooks/viewer/useViewerState';
import AppText from '../../AppText';
import QueryFallback from '../../QueryFallback';
import SegmentedControl from '../../SegmentedControl';
import ThreadRow from './ThreadRow';

interface ThreadListProps {
  viewer: ViewerState;
}

export default function ThreadList({ viewer }: ThreadListProps): ReactElement {
  const { t } = useTranslation('viewer');
  const canComment = useCanComment();
  const { threads, filter, unloadedQueries } = viewer;

  if (unloadedQueries.length > 0) {
    return (
      <ScrollView>
        <QueryFallback queries={unloadedQueries} />
      </ScrollView>
    );
  }

  const hasThreads = threads.length > 0;
  const filterOptions = THREAD_FILTERS.map(value => ({
    value,
    label: `${t(`threads.filter.${value}`)} ${filterThreads(threads, value).length}`,
  }));

  return (
    <FlatList
      data={filterThreads(threads, filter)}
      renderItem={({ item }) => (
        <ThreadRow thread={item} onSelect={viewer.showThread} />
      )}
      windowSize={5}
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        hasThreads ? (
          <View style={styles.filter}>
            <SegmentedControl
              label={t('threads.filter.label')}
              options={filterOptions}
              value={filter}
              onChange={viewer.setFilter}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <AppText variant="bodyStrong" align="center">
            {t(`threads.empty.${hasThreads ? filter : 'all'}`)}
          </AppText>
          {!hasThreads && canComment && (
            <AppText variant="label" color="textSecondary" align="center">
              {t('threads.emptyHint')}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  empty: { gap: spacing.xs, padding: spacing.xl },
});
