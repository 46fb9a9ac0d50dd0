import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasDraftContent, type Draft } from '../../core/drafts/draft';
import { restoreOutbox, type Outbox } from '../../core/drafts/outbox';
import type { KeyValueStorage } from '../services/device';

interface DraftState {
  draftsByFileId: Record<string, Draft>;
  outbox: Outbox;
}

export type DraftStore = StoreApi<DraftState>;

export const DRAFT_STORAGE_KEY = 'inkpass.drafts';

export function hasUnsentComments({
  draftsByFileId,
  outbox,
}: DraftState): boolean {
  return (
    Object.values(draftsByFileId).some(hasDraftContent) ||
    outbox.some(entry => entry.status !== 'sent')
  );
}

function omitEmptyDrafts(state: DraftState): DraftState {
  const entries = Object.entries(state.draftsByFileId).filter(([, draft]) =>
    hasDraftContent(draft),
  );
  return { ...state, draftsByFileId: Object.fromEntries(entries) };
}

function restoreState(
  storedState: unknown,
  initialState: DraftState,
): DraftState {
  const state = (storedState as DraftState | undefined) ?? initialState;
  return { ...state, outbox: restoreOutbox(state.outbox) };
}

/** Unsent comments. They outlive the Viewer screen and a restart of the app. */
export function createDraftStore(storage: KeyValueStorage): DraftStore {
  return createStore<DraftState>()(
    persist<DraftState>(() => ({ draftsByFileId: {}, outbox: [] }), {
      name: DRAFT_STORAGE_KEY,
      storage: createJSONStorage(() => storage),
      partialize: omitEmptyDrafts,
      merge: restoreState,
    }),
  );
}
