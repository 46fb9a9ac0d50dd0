import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Authorship } from '../../../core/records/base';
import {
  getDeliveredClientIds,
  mergeOutbox,
} from '../../../core/threads/optimisticThreads';
import { buildThreads, type Thread } from '../../../core/threads/threads';
import { getAnnotationsQuery, getCommentsQuery } from '../../api/feedback';
import { useCache } from '../../context/CacheContext';
import { useUser } from '../../context/SessionContext';
import { useRecords } from '../useRecords';
import { useOutbox } from './useOutbox';

export interface VersionThreads {
  threads: Thread[];
  /** Queries without data; `threads` is incomplete while there are any. */
  unloadedQueries: UseQueryResult[];
}

/** The version's live threads, including the owner's optimistic comments. */
export function useThreads(versionId: string): VersionThreads {
  const { id: authorId, displayName: authorName } = useUser();
  const outbox = useStore(useCache().draftStore, state => state.outbox);
  const { removeEntries } = useOutbox();
  const comments = useRecords(getCommentsQuery(versionId));
  const annotations = useRecords(getAnnotationsQuery(versionId));

  const author = useMemo<Authorship>(
    () => ({ authorType: 'owner', authorId, authorName }),
    [authorId, authorName],
  );
  const storedThreads = useMemo(
    () => buildThreads(comments.data ?? [], annotations.data ?? []),
    [comments.data, annotations.data],
  );
  const threads = useMemo(
    () => mergeOutbox(storedThreads, outbox, versionId, author),
    [storedThreads, outbox, versionId, author],
  );

  useEffect(() => {
    const clientIds = getDeliveredClientIds(storedThreads, outbox, author);
    if (clientIds.length > 0) {
      removeEntries(clientIds);
    }
  }, [storedThreads, outbox, author, removeEntries]);

  return {
    threads,
    unloadedQueries: [comments, annotations].filter(query => !query.data),
  };
}
