import { AppError } from '../../../core/errors';
import type { FileUploader } from '../../../src/services/device';
import { readBlob } from './filePicker';

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export const uploadFile: FileUploader = async (
  file,
  { uploadUrl, headers },
  { onProgress, signal },
) => {
  const body = await readBlob(file);
  const request = new XMLHttpRequest();
  request.open('PUT', uploadUrl);
  Object.entries(headers).forEach(([name, value]) =>
    request.setRequestHeader(name, value),
  );
  request.upload.onprogress = event => onProgress(event.loaded / event.total);
  signal.addEventListener('abort', () => request.abort());
  if (!signal.aborted) {
    await new Promise(resolve => {
      request.onloadend = resolve;
      request.send(body);
    });
  }
  if (request.status !== 200) {
    throw new AppError('upload-failed', `PUT returned HTTP ${request.status}`);
  }
};
