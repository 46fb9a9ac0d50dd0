import type { UploadRequest, UploadTask } from './uploadTask';

/** For Android, where react-native-fs cannot cancel an upload. */
export function startXhrUpload({
  fileUri,
  uploadUrl,
  headers,
  onBytesSent,
}: UploadRequest): UploadTask {
  const request = new XMLHttpRequest();
  const statusCode = new Promise<number>(resolve => {
    request.onloadend = () => resolve(request.status);
  });
  request.upload.onprogress = event => onBytesSent(event.loaded);
  request.open('PUT', uploadUrl);
  for (const [name, value] of Object.entries(headers)) {
    request.setRequestHeader(name, value);
  }
  request.send({ uri: fileUri });
  return { statusCode, cancelUpload: () => request.abort() };
}
