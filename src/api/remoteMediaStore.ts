import DataLoader from 'dataloader';
import { retry } from 'es-toolkit';
import { createClientId } from '../../core/clientId';
import { isTransientError } from '../../core/errors';
import { MAX_KEYS_PER_SIGNING_REQUEST, SECOND_MS } from '../../core/limits';
import type {
  OperationClient,
  OwnerOperationName,
} from '../../core/operations';
import type { FileUploader } from '../services/device';
import type { MediaStore } from '../services/mediaStore';

/** Long enough to collect the image keys of one screen into one request. */
const SIGNING_BATCH_WINDOW_MS = 15;

/** `completeUpload` is idempotent. Sending the file again instead could add a duplicate version. */
const COMPLETION_RETRY_OPTIONS = {
  retries: 3,
  delay: SECOND_MS,
  shouldRetry: isTransientError,
};

export function createRemoteMediaStore(
  callOperation: OperationClient<OwnerOperationName>,
  uploadFile: FileUploader,
): MediaStore {
  const urlLoader = new DataLoader<string, string>(
    async keys => {
      const signedObjects = await callOperation('signImageUrls', {
        keys: [...keys],
      });
      return signedObjects.map(signedObject => signedObject.url);
    },
    {
      // Signed URLs expire.
      cache: false,
      maxBatchSize: MAX_KEYS_PER_SIGNING_REQUEST,
      batchScheduleFn: dispatch =>
        setTimeout(dispatch, SIGNING_BATCH_WINDOW_MS),
    },
  );

  async function discardUpload(uploadId: string): Promise<void> {
    await callOperation('discardUpload', { uploadId });
  }

  return {
    async putOriginal(file, target, options) {
      const { uploadId, ...destination } = await callOperation(
        'reserveUpload',
        {
          clientId: createClientId(),
          target,
          originalName: file.name ?? '',
          sizeBytes: file.sizeBytes,
        },
      );
      try {
        await uploadFile(file, destination, options);
        return await retry(
          () => callOperation('completeUpload', { uploadId }),
          COMPLETION_RETRY_OPTIONS,
        );
      } catch (error) {
        // If this fails too, the next upload replaces the reservation.
        await discardUpload(uploadId).catch(() => undefined);
        throw error;
      }
    },
    getPageUrl: imageKey => urlLoader.load(imageKey),
    delete: discardUpload,
  };
}
