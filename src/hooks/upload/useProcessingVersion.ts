import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RefusalCode } from '../../../core/errors';
import type { CompletedUpload } from '../../../core/operations/files';
import type { Version } from '../../../core/records/proofs';
import { getUploadQuery } from '../../api/uploads';
import { getVersionQuery } from '../../api/versions';
import { useServices } from '../../context/ServicesContext';
import { logError } from '../../utils/logError';
import { useRecord } from '../useRecords';

interface ProcessingCallbacks {
  /** The version is ready or has failed. Deferred while another screen is on top. */
  onFinished: (version: Version) => void;
  onRefused: (code: RefusalCode) => void;
}

interface ProcessingVersion {
  version: Version | null | undefined;
  /** Another device deleted the file or dismissed the refusal. */
  isDeleted: boolean;
}

const TRANSIENT = { isPersisted: false };

export function useProcessingVersion(
  completedUpload: CompletedUpload | undefined,
  { onFinished, onRefused }: ProcessingCallbacks,
): ProcessingVersion {
  const { mediaStore } = useServices();
  const isFocused = useIsFocused();
  const { data: version } = useRecord(
    completedUpload ? getVersionQuery(completedUpload.versionId) : null,
    TRANSIENT,
  );
  const { data: upload } = useRecord(
    completedUpload ? getUploadQuery(completedUpload.uploadId) : null,
    TRANSIENT,
  );
  const notifyFinished = useEffectEvent(onFinished);
  const notifyRefused = useEffectEvent(onRefused);

  useEffect(() => {
    if (isFocused && version && version.renderState !== 'processing') {
      notifyFinished(version);
    }
  }, [isFocused, version]);

  useEffect(() => {
    if (upload?.refusalCode) {
      notifyRefused(upload.refusalCode);
      // The owner reads the reason on this screen, so Files needs no notice.
      mediaStore.delete(upload.id).catch(logError);
    }
  }, [mediaStore, upload]);

  return {
    version,
    isDeleted: version === null && upload !== undefined && !upload?.refusalCode,
  };
}
