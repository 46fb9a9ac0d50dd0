import { nativeFileSystem } from './nativeFileSystem';

/** Controls the upload that is in progress. */
export interface UploadTransport {
  getRequest: () => object;
  reportProgress: (totalBytesSent: number) => void;
  /** Without `statusCode`, the connection failed. */
  finishRequest: (statusCode?: number) => void;
}

export function installSessionTransport(): UploadTransport {
  const { uploadFiles, stopUpload, onUploadProgress } = nativeFileSystem;
  let resolveUpload: (result: object) => void;
  uploadFiles.mockReturnValue(
    new Promise(resolve => (resolveUpload = resolve)),
  );
  stopUpload.mockImplementation(() => resolveUpload({}));
  return {
    getRequest() {
      const [{ method, toUrl, files, binaryStreamOnly }] =
        uploadFiles.mock.lastCall;
      const contentType = binaryStreamOnly
        ? files[0].filetype
        : 'multipart/form-data';
      return { method, url: toUrl, contentType, path: files[0].filepath };
    },
    reportProgress(totalBytesSent) {
      const [{ jobId }] = uploadFiles.mock.lastCall;
      onUploadProgress.emit({ jobId: jobId + 1, totalBytesSent: 1 });
      onUploadProgress.emit({ jobId, totalBytesSent });
    },
    finishRequest: statusCode => resolveUpload({ statusCode }),
  };
}

export function installXhrTransport(): UploadTransport {
  const request = {
    status: 0,
    upload: { onprogress: jest.fn() },
    onloadend: jest.fn(),
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => request.onloadend(),
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
  return {
    getRequest() {
      const [method, url] = request.open.mock.lastCall;
      const [{ uri }] = request.send.mock.lastCall;
      const contentType = new Headers(request.setRequestHeader.mock.calls).get(
        'content-type',
      );
      return {
        method,
        url,
        contentType,
        path: decodeURI(new URL(uri).pathname),
      };
    },
    reportProgress: loaded => request.upload.onprogress({ loaded }),
    finishRequest(statusCode = 0) {
      request.status = statusCode;
      request.onloadend();
    },
  };
}
