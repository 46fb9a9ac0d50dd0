import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Authorship } from '../../../core/records/base';
import type { PermissionContext } from '../../../core/threads/permissions';
import { useReviewStore } from './reviewStore';
import { useDecisionLog } from './useVersionContent';

/** Null until the reviewer has given a name. */
export function useAuthor(): Authorship | null {
  return useReviewStore(
    useShallow(
      ({ reviewer }): Authorship | null =>
        reviewer && {
          authorType: 'reviewer',
          authorId: reviewer.id,
          authorName: reviewer.displayName,
        },
    ),
  );
}

export function usePermissions(versionId: string): PermissionContext {
  const author = useAuthor();
  const isLatestVersion = useReviewStore(
    review => review.file.latestVersionId === versionId,
  );
  const decisionCount = useDecisionLog(versionId).length;
  return useMemo(
    () => ({ author, isLatestVersion, decisionCount }),
    [author, isLatestVersion, decisionCount],
  );
}
