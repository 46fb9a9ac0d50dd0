import { getDraftMark, hasDraftContent } from '../../../core/drafts/draft';
import {
  dispatchDraft,
  recoverSupersededComments,
  useDraftStore,
} from '../drafts/draftStore';
import { useReviewStore } from './reviewStore';
import { openPage, openVersion, updateView, useViewStore } from './viewStore';

/** Moves the draft to `versionId` and shows whatever is still unsent. */
function resumeDraft(versionId: string): void {
  dispatchDraft({ type: 'set-version', versionId });
  recoverSupersededComments();
  const { draft, outbox } = useDraftStore.getState();
  const mark = getDraftMark(draft);
  if (mark) {
    openPage(mark.pageIndex);
  }
  const [replyThreadId = null] = Object.keys(draft.replyTextsByThreadId);
  if (mark || draft.text) {
    updateView({ panel: 'composer' });
  } else if (hasDraftContent(draft) || outbox.length > 0) {
    updateView({ panel: 'threads', selectedThreadId: replyThreadId });
  }
}

export function followLatestVersion(): void {
  const initialVersionId = useReviewStore.getState().file.latestVersionId;
  if (initialVersionId) {
    resumeDraft(initialVersionId);
  }

  useReviewStore.subscribe((review, previousReview) => {
    const latestId = review.file.latestVersionId;
    const previousId = previousReview.file.latestVersionId;
    if (latestId === null || latestId === previousId) {
      return;
    }
    // An open confirmation must never come to refer to a version that was not seen.
    if (useViewStore.getState().pendingVerdict === null) {
      openVersion(latestId);
    }
    // On a phone, an open sheet would hide the new artwork and the Fix check button.
    updateView({ hasNewVersionNotice: previousId !== null, panel: 'closed' });
    resumeDraft(latestId);
  });
}
