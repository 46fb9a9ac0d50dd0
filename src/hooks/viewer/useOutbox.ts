import { useMemo } from 'react';
import { reduceOutbox, type OutboxAction } from '../../../core/drafts/outbox';
import { getErrorCode } from '../../../core/errors';
import type { OperationInput } from '../../../core/operations';
import { useCache } from '../../context/CacheContext';
import { useServices } from '../../context/ServicesContext';

interface OutboxActions {
  /** The first attempt or a retry. A failure is recorded on the outbox entry. */
  sendComment: (input: OperationInput<'addComment'>) => void;
  removeEntries: (clientIds: string[]) => void;
}

export function useOutbox(): OutboxActions {
  const { backend } = useServices();
  const { draftStore } = useCache();

  return useMemo(() => {
    function dispatch(action: OutboxAction): void {
      draftStore.setState(({ outbox }) => ({
        outbox: reduceOutbox(outbox, action),
      }));
    }

    return {
      sendComment: input => {
        const { clientId } = input;
        dispatch({ type: 'send', input, now: Date.now() });
        backend.callOperation('addComment', input).then(
          () => dispatch({ type: 'succeed', clientId }),
          error =>
            dispatch({
              type: 'fail',
              clientId,
              errorCode: getErrorCode(error),
            }),
        );
      },
      removeEntries: clientIds => dispatch({ type: 'remove', clientIds }),
    };
  }, [backend, draftStore]);
}
