import { files, nativeFileSystem } from './support/nativeFileSystem';
import { nativeShare } from './support/nativeModules';
import { shareSheet } from '../../../src/device/shareSheet';

const LINK = {
  url: 'https://review.example.com/r/token',
  title: 'Coffee box',
  message: 'Please review',
};
const DOWNLOAD = {
  url: 'https://media.example.com/export',
  fileName: 'Box 1/2 #3.pdf',
  mime: 'application/pdf',
};

/** The library sends `urls` on iOS and `url` on Android. */
function getSharedUrl() {
  const [{ url, urls }] = nativeShare.open.mock.lastCall;
  return url ?? urls[0];
}

beforeEach(() => {
  nativeShare.open.mockResolvedValue({ success: true, message: '' });
});

test('shares a link', async () => {
  await shareSheet.shareLink(LINK);

  expect(getSharedUrl()).toBe(LINK.url);
});

test('resolves when the sheet is dismissed', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(shareSheet.shareLink(LINK)).resolves.toBeUndefined();
  await expect(shareSheet.shareDownload(DOWNLOAD)).resolves.toBeUndefined();
});

test('shares a download whose name has reserved characters', async () => {
  await shareSheet.shareDownload(DOWNLOAD);

  expect(getSharedUrl()).toBe('file:///caches/shared/Box%201-2%20%233.pdf');
});

test('replaces an earlier download of the same name', async () => {
  await shareSheet.shareDownload({
    ...DOWNLOAD,
    url: 'https://media.example.com/earlier',
  });

  await shareSheet.shareDownload(DOWNLOAD);

  expect([...files.values()].map(String)).toEqual([DOWNLOAD.url]);
});

test('opens no sheet when the download fails', async () => {
  nativeFileSystem.downloadFile.mockResolvedValue({ statusCode: 404 });

  await expect(shareSheet.shareDownload(DOWNLOAD)).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(nativeShare.open).not.toHaveBeenCalled();
});
