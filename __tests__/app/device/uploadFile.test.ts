import { nativeKeepAwake } from './support/nativeModules';
import {
  installSessionTransport,
  installXhrTransport,
  type UploadTransport,
} from './support/uploadTransports';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../../../core/limits';
import { uploadFile } from '../../../src/device/upload/uploadFile';

const UPLOAD_URL = 'https://media.example.com/staging';
const UPLOAD_FAILURE = { code: 'upload-failed' };

const onProgress = jest.fn();
let transport: UploadTransport;
let controller: AbortController;

beforeEach(() => {
  jest.useFakeTimers();
  controller = new AbortController();
  transport =
    Platform.OS === 'ios' ? installSessionTransport() : installXhrTransport();
});
afterEach(() => jest.useRealTimers());

function startUpload(headers = {}) {
  return uploadFile(
    { uri: 'file:///caches/my%20file', name: null, sizeBytes: 1000 },
    { uploadUrl: UPLOAD_URL, headers },
    { onProgress, signal: controller.signal },
  );
}

test.each([
  [{ 'Content-Type': 'application/pdf' }, 'application/pdf'],
  [{}, 'application/octet-stream'],
])(
  'with headers %j, sends one PUT of type %s',
  async (headers, contentType) => {
    const upload = startUpload(headers);
    transport.finishRequest(200);
    await upload;

    expect(transport.getRequest()).toEqual({
      method: 'PUT',
      url: UPLOAD_URL,
      contentType,
      path: '/caches/my file',
    });
  },
);

test('reports its own progress as a fraction', () => {
  void startUpload();

  transport.reportProgress(250);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test.each([undefined, 307, 403, 500])(
  'rejects the status %s',
  async statusCode => {
    const upload = startUpload();

    transport.finishRequest(statusCode);

    await expect(upload).rejects.toMatchObject(UPLOAD_FAILURE);
  },
);

test('cancels the request on abort', async () => {
  const upload = startUpload();

  controller.abort();

  await expect(upload).rejects.toMatchObject(UPLOAD_FAILURE);
});

test('rejects when the signal is already aborted', async () => {
  controller.abort();

  await expect(startUpload()).rejects.toMatchObject(UPLOAD_FAILURE);
});

test('rejects after a minute without progress', async () => {
  const upload = startUpload();

  jest.advanceTimersByTime(MINUTE_MS);

  await expect(upload).rejects.toMatchObject(UPLOAD_FAILURE);
});

test('has no timeout while bytes are being sent', async () => {
  const upload = startUpload();

  jest.advanceTimersByTime(MINUTE_MS - 1);
  transport.reportProgress(500);
  jest.advanceTimersByTime(MINUTE_MS - 1);
  transport.finishRequest(200);

  await expect(upload).resolves.toBeUndefined();
});

test('disables the screen lock while sending', () => {
  void startUpload();

  expect(nativeKeepAwake.activate).toHaveBeenCalledTimes(1);
  expect(nativeKeepAwake.deactivate).not.toHaveBeenCalled();
});

test.each([200, 500])(
  'restores the screen lock after status %i',
  async statusCode => {
    const upload = startUpload();

    transport.finishRequest(statusCode);
    await Promise.allSettled([upload]);

    expect(nativeKeepAwake.deactivate).toHaveBeenCalledTimes(1);
  },
);
