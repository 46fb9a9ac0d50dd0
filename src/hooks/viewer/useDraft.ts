import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import {
  EMPTY_DRAFT,
  getDraftMark,
  reduceDraft,
  type Draft,
  type DraftAction,
} from '../../../core/drafts/draft';
import type { Mark, MarkKind } from '../../../core/records/feedback';
import { useViewedVersion } from '../../components/viewer/ViewerContext';
import { useCache } from '../../context/CacheContext';
import { useIsOnline } from '../useIsOnline';

function getCurrentDraft(
  storedDraft: Draft | undefined,
  latestVersionId: string | null,
): Draft {
  const draft = storedDraft ?? EMPTY_DRAFT;
  return latestVersionId
    ? reduceDraft(draft, { type: 'set-version', versionId: latestVersionId })
    : draft;
}

/** Subscribes to one value of the file's draft, so typing renders only the composer. */
export function useDraftValue<Value>(select: (draft: Draft) => Value): Value {
  const { draftStore } = useCache();
  const { file } = useViewedVersion();
  return useStore(draftStore, state =>
    select(
      getCurrentDraft(state.draftsByFileId[file.id], file.latestVersionId),
    ),
  );
}

export function useDraftDispatch(): (action: DraftAction) => void {
  const { draftStore } = useCache();
  const { id: fileId, latestVersionId } = useViewedVersion().file;

  return useCallback(
    action =>
      draftStore.setState(({ draftsByFileId }) => {
        const draft = getCurrentDraft(draftsByFileId[fileId], latestVersionId);
        return {
          draftsByFileId: {
            ...draftsByFileId,
            [fileId]: reduceDraft(draft, action),
          },
        };
      }),
    [draftStore, fileId, latestVersionId],
  );
}

/** Null on an earlier version, since a draft belongs to the latest. */
export function useDraftMark(): Mark | null {
  const { permissions } = useViewedVersion();
  const mark = useDraftValue(getDraftMark);
  return permissions.isLatestVersion ? mark : null;
}

export function useCanComment(): boolean {
  const { permissions } = useViewedVersion();
  return useIsOnline() && permissions.isLatestVersion;
}

/** Null while the Viewer is read-only. */
export function useActiveTool(): MarkKind | null {
  const tool = useDraftValue(draft => draft.tool);
  return useCanComment() ? tool : null;
}

/** Deselects the tool on unmount, so that one finger pans when the Viewer next opens. */
export function useToolReset(): void {
  const dispatch = useDraftDispatch();
  useEffect(
    () => () => dispatch({ type: 'select-tool', tool: null }),
    [dispatch],
  );
}
