import { ACTIVITY_QUERY } from '../../api/activity';
import { useUser } from '../../context/SessionContext';
import { isUnreadItem } from '../../utils/activity';
import { useRecords } from '../useRecords';

/** Counts within the loaded part of the feed. */
export function useUnreadCount(): number {
  const { activitySeenAt } = useUser();
  const { data: items = [] } = useRecords(ACTIVITY_QUERY);
  return items.filter(item => isUnreadItem(item, activitySeenAt)).length;
}
