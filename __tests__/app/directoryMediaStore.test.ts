import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { MediaStore } from '../../src/services/mediaStore';
import { createDirectoryMediaStore } from './support/directoryMediaStore';

const CONTENT = 'artwork '.repeat(20_000);

let rootDirectory: string;
let storeDirectory: string;
let mediaStore: MediaStore;

beforeEach(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'inkpass-store-'));
  storeDirectory = path.join(rootDirectory, 'store');
  mediaStore = createDirectoryMediaStore(storeDirectory);
});

afterEach(() => rm(rootDirectory, { recursive: true }));

async function putOriginal(
  onProgress = jest.fn(),
  signal = new AbortController().signal,
) {
  const sourcePath = path.join(rootDirectory, 'box.pdf');
  await writeFile(sourcePath, CONTENT);
  const file = {
    uri: pathToFileURL(sourcePath).href,
    name: 'box.pdf',
    sizeBytes: CONTENT.length,
  };
  return mediaStore.putOriginal(
    file,
    { type: 'new-file', name: 'Box' },
    { onProgress, signal },
  );
}

test('stores an original that its URL can read back', async () => {
  const { versionId } = await putOriginal();

  const url = await mediaStore.getPageUrl(versionId);

  expect(await readFile(fileURLToPath(url), 'utf8')).toBe(CONTENT);
});

test('reports partial progress and then completion', async () => {
  const onProgress = jest.fn();

  await putOriginal(onProgress);

  expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('leaves no file after a cancelled upload', async () => {
  const controller = new AbortController();

  const upload = putOriginal(
    jest.fn(() => controller.abort()),
    controller.signal,
  );

  await expect(upload).rejects.toMatchObject({ code: 'upload-failed' });
  expect(await readdir(storeDirectory)).toEqual([]);
});

test('delete leaves a finished upload in place', async () => {
  const { uploadId, versionId } = await putOriginal();

  await mediaStore.delete(uploadId);

  expect(await readdir(storeDirectory)).toEqual([versionId]);
});
