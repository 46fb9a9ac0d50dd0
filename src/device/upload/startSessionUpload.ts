import { stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';
import { convertUriToPath } from '../filePaths';
import type { UploadRequest, UploadTask } from './uploadTask';

/** For iOS, where XMLHttpRequest would load the whole file into memory. */
export function startSessionUpload({
  fileUri,
  uploadUrl,
  headers,
  onBytesSent,
}: UploadRequest): UploadTask {
  const { jobId, promise } = uploadFiles({
    toUrl: uploadUrl,
    method: 'PUT',
    headers,
    binaryStreamOnly: true,
    files: [
      {
        filename: 'original',
        filepath: convertUriToPath(fileUri),
        // Overrides the Content-Type header, so it must equal the signed value.
        filetype: headers['content-type'],
      },
    ],
    progress(event) {
      // The library delivers the events of every running upload.
      if (event.jobId === jobId) {
        onBytesSent(event.totalBytesSent);
      }
    },
  });
  return {
    // After a network failure, the promise resolves without `statusCode`.
    statusCode: promise.then(result => result.statusCode ?? 0),
    cancelUpload: () => stopUpload(jobId),
  };
}
