import { AppError } from '../../../core/errors';
import { createRemoteMediaStore } from '../../../src/api/remoteMediaStore';

const COMPLETED_UPLOAD = {
  uploadId: 'upload-id',
  fileId: 'file-id',
  versionId: 'version-id',
};

const operations = {
  reserveUpload: jest.fn(),
  completeUpload: jest.fn(),
  discardUpload: jest.fn(),
};

function putOriginal() {
  const callOperation = jest.fn((name, input) =>
    operations[name as keyof typeof operations](input),
  );
  return createRemoteMediaStore(callOperation, jest.fn()).putOriginal(
    { uri: 'file:///box.pdf', name: 'box.pdf', sizeBytes: 1000 },
    { type: 'new-file', name: 'Coffee box' },
    { onProgress: jest.fn(), signal: new AbortController().signal },
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  operations.reserveUpload.mockResolvedValue({ uploadId: 'upload-id' });
  operations.discardUpload.mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

test('retries completeUpload after a lost response', async () => {
  operations.completeUpload
    .mockRejectedValueOnce(new AppError('unavailable', 'Connection reset'))
    .mockResolvedValue(COMPLETED_UPLOAD);

  const upload = putOriginal();
  await jest.runAllTimersAsync();

  expect(await upload).toEqual(COMPLETED_UPLOAD);
});

test('discards the reservation without a retry after a quota error', async () => {
  operations.completeUpload.mockRejectedValue(
    new AppError('quota-storage', 'Quota exceeded'),
  );

  await expect(putOriginal()).rejects.toMatchObject({ code: 'quota-storage' });

  expect(operations.completeUpload).toHaveBeenCalledTimes(1);
  expect(operations.discardUpload).toHaveBeenCalledWith({
    uploadId: 'upload-id',
  });
});
