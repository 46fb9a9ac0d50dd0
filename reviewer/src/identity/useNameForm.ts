import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorCode, type ErrorCode } from '../../../core/errors';
import { callOperation } from '../api/callOperation';
import { parseText } from '../api/parseText';
import { useReviewStore } from '../review/reviewStore';

export interface NameForm {
  name: string;
  setName: (name: string) => void;
  submitName: () => void;
  isPending: boolean;
  errorCode: ErrorCode | null;
}

export function useNameForm(onSaved?: () => void): NameForm {
  const isSessionLost = useReviewStore(review => review.isSessionLost);
  const [name, setName] = useState(() => {
    const { reviewer, suggestedName } = useReviewStore.getState();
    return reviewer?.displayName ?? suggestedName ?? '';
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const displayName = parseText('displayName', name);
      const reviewer = await callOperation('setReviewerName', { displayName });
      useReviewStore.setState({ reviewer, isSessionLost: false });
    },
    onSuccess: onSaved,
  });

  const sessionErrorCode = isSessionLost ? 'reviewer-unknown' : null;
  return {
    name,
    setName,
    submitName: mutate,
    isPending,
    errorCode: error ? getErrorCode(error) : sessionErrorCode,
  };
}
