import { useEffect, useMemo } from 'react';
import {
  getDeliveredClientIds,
  mergeOutbox,
} from '../../../core/threads/optimisticThreads';
import type { Thread } from '../../../core/threads/threads';
import { dispatchOutbox, useDraftStore } from '../drafts/draftStore';
import { useAuthor } from '../review/usePermissions';
import { useStoredThreads } from '../review/useVersionContent';

/** The version's threads, including this reviewer's unsent comments. */
export function useThreads(versionId: string): Thread[] {
  const storedThreads = useStoredThreads(versionId);
  const outbox = useDraftStore(state => state.outbox);
  const author = useAuthor();

  // A comment whose response was lost still arrives through polling.
  useEffect(() => {
    const clientIds = author
      ? getDeliveredClientIds(storedThreads, outbox, author)
      : [];
    if (clientIds.length > 0) {
      dispatchOutbox({ type: 'remove', clientIds });
    }
  }, [storedThreads, outbox, author]);

  return useMemo(
    () =>
      author
        ? mergeOutbox(storedThreads, outbox, versionId, author)
        : storedThreads,
    [storedThreads, outbox, versionId, author],
  );
}
