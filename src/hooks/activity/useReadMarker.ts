import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { EpochMillis } from '../../../core/records/base';
import type { ActivityItem } from '../../../core/records/feedback';
import { useUser } from '../../context/SessionContext';
import { usePreferences } from '../session/usePreferences';
import { useIsOnline } from '../useIsOnline';

/**
 * Marks `items` as read while the screen is focused. Returns the marker from
 * before this visit, so new items stay highlighted until the owner leaves.
 */
export function useReadMarker(items: readonly ActivityItem[]): EpochMillis {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { activitySeenAt } = useUser();
  const { mutate: updatePreferences } = usePreferences();
  const [previousSeenAt, setPreviousSeenAt] = useState(activitySeenAt);
  const newestCreatedAt = items.at(0)?.createdAt ?? 0;

  useEffect(() => {
    if (isFocused && isOnline && newestCreatedAt > activitySeenAt) {
      updatePreferences({ activitySeenAt: newestCreatedAt });
    }
  }, [activitySeenAt, isFocused, isOnline, newestCreatedAt, updatePreferences]);

  useEffect(
    () =>
      navigation.addListener('blur', () => setPreviousSeenAt(activitySeenAt)),
    [activitySeenAt, navigation],
  );

  return previousSeenAt;
}
