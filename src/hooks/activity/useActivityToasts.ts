import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { EpochMillis } from '../../../core/records/base';
import type { ActivityItem } from '../../../core/records/feedback';
import { ACTIVITY_QUERY } from '../../api/activity';
import { useUser } from '../../context/SessionContext';
import { navigationRef } from '../../navigation/navigationRef';
import {
  describeActivity,
  getViewerParams,
  isUnreadItem,
} from '../../utils/activity';
import { showInfoToast } from '../../utils/toasts';
import { useRecords } from '../useRecords';

function isShownOnCurrentScreen(item: ActivityItem): boolean {
  const route = navigationRef.getCurrentRoute();
  const params: { fileId?: string; versionId?: string } = route?.params ?? {};
  const isDecision = item.threadId === null;
  return (
    route?.name === 'Activity' ||
    (route?.name === 'Viewer' && params.versionId === item.versionId) ||
    (route?.name === 'FileDetail' &&
      params.fileId === item.fileId &&
      isDecision)
  );
}

/** Announces reviewers' comments and decisions that arrive while the app is open. */
export function useActivityToasts(): void {
  const { t } = useTranslation('viewer');
  const { notificationsEnabled } = useUser();
  const { data: items, isFetchedAfterMount } = useRecords(ACTIVITY_QUERY);
  // Null until the first result from the server, which holds nothing new.
  const announcedUntilRef = useRef<EpochMillis | null>(null);

  const announceItem = useEffectEvent((item: ActivityItem) => {
    if (notificationsEnabled && !isShownOnCurrentScreen(item)) {
      showInfoToast(describeActivity(t, item), {
        detail: [item.fileName, item.text].filter(Boolean).join(' · '),
        onPress: () =>
          navigationRef.dispatch(
            StackActions.push('Viewer', getViewerParams(item)),
          ),
      });
    }
  });

  useEffect(() => {
    if (!items || !isFetchedAfterMount) {
      return;
    }
    const announcedUntil = announcedUntilRef.current;
    const newItem = items.find(
      item => announcedUntil !== null && isUnreadItem(item, announcedUntil),
    );
    announcedUntilRef.current = Math.max(
      announcedUntil ?? 0,
      items.at(0)?.createdAt ?? 0,
    );
    if (newItem) {
      announceItem(newItem);
    }
  }, [isFetchedAfterMount, items]);
}
