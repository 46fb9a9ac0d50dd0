import { setImmediate } from 'node:timers/promises';
import {
  createImageCache,
  MAX_IMAGE_CACHE_BYTES,
} from '../../../src/cache/imageCache';
import { createImageDirectory } from '../../app/support/inMemoryDevice';

function setUpCache(fileSizeBytes?: number) {
  const directory = createImageDirectory(fileSizeBytes);
  const getPageUrl = jest.fn(
    async (key: string) => `https://media.example.com/${key}`,
  );
  const downloadFile = jest.spyOn(directory, 'downloadFile');
  const listNames = async () =>
    (await directory.listFiles()).map(file => file.name);
  return {
    cache: createImageCache(directory, { getPageUrl }),
    downloadFile,
    listNames,
  };
}

afterEach(() => jest.restoreAllMocks());

test('is keyed by object, so a new signed URL causes no download', async () => {
  const { cache, downloadFile } = setUpCache();

  await cache.resolveUri('page', 'https://media.example.com/page?signature=1');
  await cache.resolveUri('page', 'https://media.example.com/page?signature=2');

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('shares one download between concurrent requests', async () => {
  const { cache, downloadFile } = setUpCache();

  await Promise.all([cache.resolveUri('page'), cache.resolveUri('page')]);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('evicts the oldest images past the size cap', async () => {
  const { cache, listNames } = setUpCache(MAX_IMAGE_CACHE_BYTES * 0.4);

  for (const key of ['first', 'second', 'third']) {
    await cache.resolveUri(key);
  }
  await setImmediate();

  expect(await listNames()).toEqual(['second', 'third']);
});

test('deletes the images of one file only', async () => {
  const { cache, listNames } = setUpCache();
  await cache.resolveUri('files/deleted/page');
  await cache.resolveUri('files/kept/page');

  await cache.deleteImagesOfFile('deleted');

  expect(await listNames()).toEqual(['files_kept_page']);
});

test('clear also removes a download that was still running', async () => {
  const { cache, listNames } = setUpCache();

  await Promise.all([cache.resolveUri('page'), cache.clear()]);

  expect(await listNames()).toEqual([]);
});

test('falls back to the network URL when the file cannot be stored', async () => {
  const { cache, downloadFile } = setUpCache();
  jest.spyOn(console, 'warn').mockImplementation();
  downloadFile.mockRejectedValue(new Error('ENOSPC'));

  expect(await cache.resolveUri('page')).toBe('https://media.example.com/page');
});
