import type { TFunction } from 'i18next';
import type { EpochMillis } from '../../core/records/base';
import type { ActivityItem } from '../../core/records/feedback';
import {
  describeDecision,
  formatAuthorName,
} from '../../core/threads/descriptions';
import type { StackParamList } from '../navigation/types';

/** The owner's own comments and decisions are never unread. */
export function isUnreadItem(item: ActivityItem, seenAt: EpochMillis): boolean {
  return item.authorType === 'reviewer' && item.createdAt > seenAt;
}

export function describeActivity(
  t: TFunction<'viewer'>,
  item: ActivityItem,
): string {
  const { action } = item;
  if (action === 'commented' || action === 'replied') {
    return t(`activity.${action}`, {
      ns: 'app',
      name: formatAuthorName(t, item),
    });
  }
  return describeDecision(t, { ...item, action });
}

export function getViewerParams({
  fileId,
  versionId,
  threadId,
}: ActivityItem): StackParamList['Viewer'] {
  return { fileId, versionId, threadId: threadId ?? undefined };
}
