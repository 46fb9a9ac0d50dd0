import { useMutation } from '@tanstack/react-query';
import { getErrorCode } from '../../../core/errors';
import type { OperationInput } from '../../../core/operations';
import { callOperation } from '../api/callOperation';
import { applyChanges } from '../review/reviewStore';
import { updateView, useViewStore } from '../review/viewStore';
import {
  dispatchOutbox,
  recoverSupersededComments,
  removeFromOutbox,
} from './draftStore';

type CommentInput = OperationInput<'addComment'>;

function showOpenThreads(): void {
  const { threadFilter } = useViewStore.getState();
  updateView({
    panel: 'threads',
    threadFilter: threadFilter === 'resolved' ? 'all' : threadFilter,
  });
}

async function deliverComment(input: CommentInput): Promise<void> {
  const { comment, annotation } = await callOperation('addComment', input);
  applyChanges({
    comments: [comment],
    annotations: annotation ? [annotation] : [],
  });
  removeFromOutbox(input.clientId);
}

/** The returned function shows the comment immediately. Call it again with the same input to retry. */
export function useSendComment(): (input: CommentInput) => void {
  const { mutate } = useMutation({
    mutationFn: deliverComment,
    onError: (error, { clientId }) => {
      dispatchOutbox({
        type: 'fail',
        clientId,
        errorCode: getErrorCode(error),
      });
      recoverSupersededComments();
      showOpenThreads();
    },
  });
  return input => {
    dispatchOutbox({ type: 'send', input, now: Date.now() });
    showOpenThreads();
    mutate(input);
  };
}
