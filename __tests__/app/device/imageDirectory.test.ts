import {
  files,
  MODIFIED_AT_SECONDS,
  nativeFileSystem,
} from './support/nativeFileSystem';
import { imageDirectory } from '../../../src/device/imageDirectory';

const IMAGE_URL = 'https://media.example.com/page';
const CACHED_FILE = {
  name: 'page.jpg',
  uri: 'file:///caches/page-images/page.jpg',
  sizeBytes: IMAGE_URL.length,
  modifiedAt: MODIFIED_AT_SECONDS * 1000,
};

function downloadPage() {
  return imageDirectory.downloadFile('page.jpg', IMAGE_URL);
}

test('finds and lists a downloaded file', async () => {
  expect(await downloadPage()).toEqual(CACHED_FILE);
  expect(await imageDirectory.findFile('page.jpg')).toEqual(CACHED_FILE);
  expect(await imageDirectory.listFiles()).toEqual([CACHED_FILE]);
});

test('percent-encodes the name in the URI', async () => {
  const { uri } = await imageDirectory.downloadFile('pages%2F0.jpg', IMAGE_URL);

  expect(uri).toBe('file:///caches/page-images/pages%252F0.jpg');
});

test('deletes a file', async () => {
  await downloadPage();

  await imageDirectory.deleteFile('page.jpg');

  expect(files.size).toBe(0);
});

test('is empty after the system purges the cache', async () => {
  await downloadPage();

  files.clear();

  expect(await imageDirectory.findFile('page.jpg')).toBeNull();
  expect(await imageDirectory.listFiles()).toEqual([]);
});

test('keeps one file after concurrent downloads', async () => {
  await Promise.all([downloadPage(), downloadPage()]);

  expect([...files.keys()]).toEqual(['/caches/page-images/page.jpg']);
});

test('rejects a download that resolves with an HTTP error', async () => {
  nativeFileSystem.downloadFile.mockResolvedValue({
    statusCode: 403,
    bytesWritten: 0,
  });

  await expect(downloadPage()).rejects.toMatchObject({ code: 'unavailable' });
});

test('leaves no partial file after a dropped connection', async () => {
  nativeFileSystem.downloadFile.mockImplementation(async ({ toFile }) => {
    files.set(toFile, Buffer.from('partial'));
    throw new Error('unexpected end of stream');
  });

  await expect(downloadPage()).rejects.toMatchObject({ code: 'unavailable' });
  expect(files.size).toBe(0);
});

test('rejects a download that is reported as resumable and never settles', async () => {
  nativeFileSystem.downloadFile.mockImplementation(({ jobId }) => {
    nativeFileSystem.onDownloadResumable.emit({ jobId });
    return new Promise(() => {});
  });

  await expect(downloadPage()).rejects.toMatchObject({ code: 'unavailable' });
});
