import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorCode, isQuotaCode } from '../../../core/errors';
import type {
  CompletedUpload,
  UploadTarget,
} from '../../../core/operations/files';
import { useQuotaGuard } from '../../context/QuotaContext';
import { useServices } from '../../context/ServicesContext';
import type { LocalFile } from '../../services/device';

export interface Transfer {
  /** From 0 to 1; null unless the file is being sent. */
  progress: number | null;
  completedUpload: CompletedUpload | undefined;
  error: Error | null;
  startTransfer: (file: LocalFile, target: UploadTarget) => void;
  /** Aborts a running transfer and forgets the result of a finished one. */
  resetTransfer: () => void;
}

interface TransferRequest {
  file: LocalFile;
  target: UploadTarget;
  controller: AbortController;
}

export function useTransfer(): Transfer {
  const { mediaStore } = useServices();
  const { reportError } = useQuotaGuard();
  const [percent, setPercent] = useState(0);
  const mutation = useMutation({
    mutationFn: ({ file, target, controller: { signal } }: TransferRequest) =>
      mediaStore.putOriginal(file, target, {
        signal,
        onProgress: fraction => setPercent(Math.floor(fraction * 100)),
      }),
    onError: (error, { target }) => {
      if (isQuotaCode(getErrorCode(error))) {
        reportError(
          error,
          target.type === 'new-version' ? target.fileId : undefined,
        );
      }
    },
  });

  const controller = mutation.variables?.controller;
  useEffect(() => () => controller?.abort(), [controller]);

  return {
    progress: mutation.isPending ? percent / 100 : null,
    completedUpload: mutation.data,
    error: mutation.error,
    startTransfer(file, target) {
      setPercent(0);
      mutation.mutate({ file, target, controller: new AbortController() });
    },
    resetTransfer: mutation.reset,
  };
}
