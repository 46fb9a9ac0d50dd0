import { create } from 'zustand';
import type { ReviewSnapshot } from '../../../core/records/review';
import { bootstrap } from '../api/bootstrap';
import { mergeChanges, type RecordChanges } from './mergeChanges';

interface ReviewState extends ReviewSnapshot {
  isLinkGone: boolean;
  /** The session cookie was cleared or blocked after a name was given. */
  isSessionLost: boolean;
}

/** The server's records. An earlier version's content is added when it is opened. */
export const useReviewStore = create<ReviewState>(() => ({
  ...bootstrap.snapshot,
  isLinkGone: false,
  isSessionLost: false,
}));

export function applyChanges(changes: RecordChanges): void {
  useReviewStore.setState(review => mergeChanges(review, changes));
}
