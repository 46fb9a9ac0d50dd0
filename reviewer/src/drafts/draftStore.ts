import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  EMPTY_DRAFT,
  reduceDraft,
  type Draft,
  type DraftAction,
} from '../../../core/drafts/draft';
import {
  reduceOutbox,
  restoreOutbox,
  type Outbox,
  type OutboxAction,
  type OutboxEntry,
} from '../../../core/drafts/outbox';
import type { Verdict } from '../../../core/records/feedback';
import { bootstrap } from '../api/bootstrap';

interface DraftState {
  draft: Draft;
  outbox: Outbox;
  /** Separate, so that an abandoned rejection's reason is never sent with an approval. */
  decisionNotes: Record<Verdict, string>;
}

/** Everything unsent, saved in localStorage on each change. */
export const useDraftStore = create<DraftState>()(
  persist(
    (): DraftState => ({
      draft: EMPTY_DRAFT,
      outbox: [],
      decisionNotes: { approved: '', rejected: '' },
    }),
    {
      name: `inkpass:draft:${bootstrap.shareToken}`,
      merge: (storedState, initialState) => {
        const state = { ...initialState, ...(storedState as DraftState) };
        return { ...state, outbox: restoreOutbox(state.outbox) };
      },
    },
  ),
);

export function dispatchDraft(action: DraftAction): void {
  useDraftStore.setState(({ draft }) => ({
    draft: reduceDraft(draft, action),
  }));
}

export function dispatchOutbox(action: OutboxAction): void {
  useDraftStore.setState(({ outbox }) => ({
    outbox: reduceOutbox(outbox, action),
  }));
}

export function setDecisionNote(verdict: Verdict, note: string): void {
  useDraftStore.setState(({ decisionNotes }) => ({
    decisionNotes: { ...decisionNotes, [verdict]: note },
  }));
}

export function removeFromOutbox(clientId: string): void {
  dispatchOutbox({ type: 'remove', clientIds: [clientId] });
}

export function moveToDraft({ input }: OutboxEntry): void {
  dispatchDraft({ type: 'append-text', text: input.body });
  removeFromOutbox(input.clientId);
}

/** An earlier version accepts no comments, so their text returns to the composer. */
export function recoverSupersededComments(): void {
  const { draft, outbox } = useDraftStore.getState();
  outbox
    .filter(
      ({ status, input }) =>
        status === 'failed' && input.versionId !== draft.versionId,
    )
    .forEach(moveToDraft);
}
