import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  OperationInput,
  OperationResult,
  OwnerOperationName,
  SignInOperationName,
} from '../../core/operations';
import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../utils/toasts';
import { useErrorMessage } from './useErrorMessage';

type AppOperationName = OwnerOperationName | SignInOperationName;

interface OperationOptions<Name extends AppOperationName> {
  onSuccess?: (
    result: OperationResult<Name>,
    input: OperationInput<Name>,
  ) => unknown;
  /** Replaces the default error display. */
  onError?: (error: Error) => void;
  /** With `inline`, the caller renders `error`. Required in sheets, which cover toasts. */
  errorDisplay?: 'toast' | 'inline';
}

export type OperationMutation<Name extends AppOperationName> =
  UseMutationResult<OperationResult<Name>, Error, OperationInput<Name>>;

/** Calls a server operation. It is never retried or queued. */
export function useOperation<Name extends AppOperationName>(
  name: Name,
  { onSuccess, onError, errorDisplay = 'toast' }: OperationOptions<Name> = {},
): OperationMutation<Name> {
  const { backend } = useServices();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: (input: OperationInput<Name>) =>
      backend.callOperation(name, input),
    onSuccess,
    onError: error => {
      if (onError) {
        onError(error);
      } else if (errorDisplay === 'toast') {
        showErrorToast(getErrorMessage(error));
      }
    },
  });
}
