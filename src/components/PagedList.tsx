import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { colors, spacing } from '../../core/theme';
import type { Paging } from '../hooks/usePagedRecords';
import { commonStyles } from './commonStyles';
import LoadingState from './LoadingState';

/** By default FlashList follows its first visible row, which hides new rows and jumps on a reorder. */
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'testID'
> {
  paging: Paging;
}

export default function PagedList<Item extends { id: string }>({
  paging,
  ...props
}: PagedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      refreshControl={
        <RefreshControl
          refreshing={paging.isRefreshing}
          onRefresh={paging.refreshList}
          tintColor={colors.textSecondary}
          colors={[colors.text]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      onEndReached={paging.loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={paging.isLoadingMore ? <LoadingState /> : null}
      style={commonStyles.contentColumn}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
