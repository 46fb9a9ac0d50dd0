import { useState } from 'react';
import type { RefusalCode } from '../../../core/errors';
import type { UploadTarget } from '../../../core/operations/files';
import { getVersionQuotaRequest } from '../../../core/fileUsage';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { useQuotaGuard } from '../../context/QuotaContext';
import type { LocalFile } from '../../services/device';
import { usePickedFile, type PickedFile } from './usePickedFile';
import { useProcessingVersion } from './useProcessingVersion';
import { useTransfer } from './useTransfer';

interface UploadOptions {
  /** The file that receives a new version. Omit it to create a file. */
  proofFile?: ProofFile | null;
  onPicked?: (file: LocalFile) => void;
  onFinished: (version: Version) => void;
}

export interface UploadState extends Omit<PickedFile, 'error'> {
  /** A thrown value or an ErrorCode, from the latest step. */
  error: unknown;
  /** From 0 to 1; null unless the file is being sent. */
  progress: number | null;
  isProcessing: boolean;
  processingVersion: Version | null | undefined;
  startUpload: (target: UploadTarget) => void;
  cancelUpload: () => void;
}

/** The steps that New file and Add version share: pick, check, send, process. */
export function useUpload({
  proofFile,
  onPicked,
  onFinished,
}: UploadOptions): UploadState {
  const { checkQuota } = useQuotaGuard();
  const [refusalCode, setRefusalCode] = useState<RefusalCode | null>(null);

  function checkUploadQuota({ sizeBytes }: LocalFile): boolean {
    return checkQuota(
      getVersionQuotaRequest(proofFile?.latestVersionNo ?? 0, sizeBytes),
      proofFile?.id,
    );
  }

  const transfer = useTransfer();
  const picked = usePickedFile(onPicked);
  const { version, isDeleted } = useProcessingVersion(
    transfer.completedUpload,
    {
      onFinished,
      onRefused: code => {
        setRefusalCode(code);
        picked.removeFile();
        transfer.resetTransfer();
      },
    },
  );

  return {
    ...picked,
    error:
      picked.error ??
      transfer.error ??
      refusalCode ??
      (isDeleted ? 'not-found' : null),
    progress: transfer.progress,
    isProcessing: transfer.completedUpload !== undefined && !isDeleted,
    processingVersion: version,
    pickFile(source) {
      setRefusalCode(null);
      transfer.resetTransfer();
      picked.pickFile(source);
    },
    startUpload(target) {
      if (
        picked.file &&
        transfer.progress === null &&
        checkUploadQuota(picked.file)
      ) {
        transfer.startTransfer(picked.file, target);
      }
    },
    cancelUpload: transfer.resetTransfer,
  };
}
