import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { debounce, mapKeys } from 'es-toolkit';
import { Platform } from 'react-native';
import { AppError } from '../../../core/errors';
import { MINUTE_MS } from '../../../core/limits';
import type { FileUploader } from '../../services/device';
import { startSessionUpload } from './startSessionUpload';
import { startXhrUpload } from './startXhrUpload';

// Android's HTTP client has no timeout of its own.
const IDLE_TIMEOUT_MS = MINUTE_MS;
// Android rejects a file body that has no Content-Type.
const DEFAULT_HEADERS = { 'content-type': 'application/octet-stream' };

const startUpload = Platform.OS === 'ios' ? startSessionUpload : startXhrUpload;

export const uploadFile: FileUploader = async (
  file,
  { uploadUrl, headers },
  { onProgress, signal },
): Promise<void> => {
  if (signal.aborted) {
    throw new AppError('upload-failed', 'signal was aborted before the upload');
  }
  const task = startUpload({
    fileUri: file.uri,
    uploadUrl,
    headers: {
      ...DEFAULT_HEADERS,
      ...mapKeys(headers, (_value, name) => name.toLowerCase()),
    },
    onBytesSent(totalBytesSent) {
      restartIdleTimeout();
      onProgress(totalBytesSent / file.sizeBytes);
    },
  });
  const restartIdleTimeout = debounce(task.cancelUpload, IDLE_TIMEOUT_MS);
  restartIdleTimeout();
  signal.addEventListener('abort', task.cancelUpload);
  // The automatic screen lock would suspend the app and close its connections.
  activateKeepAwake();

  let statusCode: number;
  try {
    statusCode = await task.statusCode;
  } catch (cause) {
    throw new AppError('upload-failed', String(cause), { cause });
  } finally {
    deactivateKeepAwake();
    restartIdleTimeout.cancel();
    signal.removeEventListener('abort', task.cancelUpload);
  }
  if (statusCode < 200 || statusCode > 299) {
    throw new AppError('upload-failed', `Upload statusCode is ${statusCode}`);
  }
};
