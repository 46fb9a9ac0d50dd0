import { isSameDay } from 'date-fns/isSameDay';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVITY_QUERY } from '../api/activity';
import ActivityRow from '../components/activity/ActivityRow';
import DateHeading from '../components/activity/DateHeading';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import QueryFallback from '../components/QueryFallback';
import { useReadMarker } from '../hooks/activity/useReadMarker';
import { usePagedRecords } from '../hooks/usePagedRecords';
import { isUnreadItem } from '../utils/activity';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation('app');
  const { query, paging } = usePagedRecords(ACTIVITY_QUERY);
  const items = query.data;
  const seenAt = useReadMarker(items ?? []);

  if (!items) {
    return <QueryFallback queries={[query]} />;
  }
  return (
    <PagedList
      testID="activity-list"
      data={items}
      paging={paging}
      ListEmptyComponent={
        <EmptyState
          icon={Bell}
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      }
      renderItem={({ item, index }) => (
        <View>
          {(index === 0 ||
            !isSameDay(item.createdAt, items[index - 1].createdAt)) && (
            <DateHeading time={item.createdAt} />
          )}
          <ActivityRow item={item} isUnread={isUnreadItem(item, seenAt)} />
        </View>
      )}
    />
  );
}
