import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse as parseContentDisposition } from 'content-disposition';
import {
  MINUTE_MS,
  SIGNED_URL_TTL_MS,
  UPLOAD_RESERVATION_TTL_MS,
} from '../../../core/limits';
import { listenOnLoopback } from '../../../dev/listen';
import { createDirectoryObjectStore } from '../../../dev/storage/directoryObjectStore';
import { createMediaApp } from '../../../dev/storage/mediaApp';
import { startSeaweed } from '../../../dev/storage/startSeaweed';
import { forEachConcurrently } from '../../../functions/src/concurrency';
import { createS3ObjectStore } from '../../../functions/src/storage/s3ObjectStore';
import { withTemporaryDirectory } from '../../../functions/src/temporaryDirectory';

const body = randomBytes(1000);

async function startDirectoryStore() {
  const directory = await mkdtemp(join(tmpdir(), 'inkpass-store-'));
  const secret = randomUUID();
  const server = await listenOnLoopback(createMediaApp(directory, secret));
  return {
    store: createDirectoryObjectStore({
      directory,
      baseUrl: server.url,
      secret,
    }),
    stopStore: async () => {
      await server.stop();
      await rm(directory, { recursive: true });
    },
  };
}

async function startS3Store() {
  const { config, stop } = await startSeaweed(process.env.WEED_PATH);
  return { store: createS3ObjectStore(config), stopStore: stop };
}

function sendUpload({ url, headers }, bytes) {
  return fetch(url, { method: 'PUT', headers, body: bytes });
}

async function signAtTime(time, signUrl) {
  const spy = jest.spyOn(Date, 'now').mockReturnValue(time);
  try {
    return await signUrl();
  } finally {
    spy.mockRestore();
  }
}

function defineContractTests(startStore) {
  let store, stopStore, prefix, key;

  beforeAll(async () => ({ store, stopStore } = await startStore()));
  afterAll(() => stopStore());
  beforeEach(() => {
    prefix = `${randomUUID()}/`;
    key = `${prefix}page.png`;
  });

  async function listKeys(listedPrefix) {
    const keys = [];
    for await (const object of store.listObjects(listedPrefix)) {
      keys.push(object.key);
    }
    return keys;
  }

  test('returns the stored bytes', async () => {
    await store.putObject(key, body, 'image/png');
    expect(await store.getObject(key)).toEqual(body);
  });

  test('downloads an object to a file', async () => {
    await store.putObject(key, body, 'image/png');
    const downloaded = await withTemporaryDirectory(async directory => {
      await store.downloadObject(key, join(directory, 'copy'));
      return readFile(join(directory, 'copy'));
    });
    expect(downloaded).toEqual(body);
  });

  test('reports size and modification time', async () => {
    const startTime = Date.now();
    await store.putObject(key, body, 'image/png');
    const object = await store.findObject(key);
    expect(object).toMatchObject({ key, sizeBytes: body.length });
    expect(object.modifiedAt).toBeGreaterThan(startTime - MINUTE_MS);
  });

  test('keeps a copy unchanged when its source is overwritten', async () => {
    await store.putObject(key, body, 'image/png');
    await store.copyObject(key, `${prefix}copy`);
    await store.putObject(key, randomBytes(body.length), 'image/png');
    expect(await store.getObject(`${prefix}copy`)).toEqual(body);
  });

  test.each([
    ['getObject', () => store.getObject(key)],
    [
      'downloadObject',
      () => store.downloadObject(key, join(tmpdir(), randomUUID())),
    ],
  ])('%s rejects a missing key with not-found', async (_name, readObject) => {
    await expect(readObject()).rejects.toMatchObject({ code: 'not-found' });
  });

  test('rejects a copy of a missing key', async () => {
    await expect(store.copyObject(key, `${prefix}copy`)).rejects.toThrow();
  });

  test('deletes idempotently', async () => {
    await store.putObject(key, body, 'image/png');
    await store.deleteObject(key);
    await store.deleteObject(key);
    expect(await store.findObject(key)).toBeNull();
  });

  test('lists nested keys under the prefix and no others', async () => {
    for (const name of ['a/1', 'a/b/2', 'ab/3']) {
      await store.putObject(prefix + name, body, 'image/png');
    }
    expect(await listKeys(`${prefix}a/`)).toEqual([
      `${prefix}a/1`,
      `${prefix}a/b/2`,
    ]);
  });

  test('lists nothing under an unused prefix', async () => {
    expect(await listKeys(prefix)).toEqual([]);
  });

  test('lists past the S3 page size of 1,000 keys', async () => {
    const keys = Array.from(
      { length: 1001 },
      (_, index) => prefix + index,
    ).sort();
    await forEachConcurrently(keys, name =>
      store.putObject(name, body, 'image/png'),
    );
    expect(await listKeys(prefix)).toEqual(keys);
  });

  test('stores a signed upload of the declared size', async () => {
    await sendUpload(await store.signUpload(key, body.length), body);
    expect(await store.getObject(key)).toEqual(body);
  });

  test.each([-1, 1])(
    'refuses an upload whose size is off by %i',
    async offset => {
      const response = await sendUpload(
        await store.signUpload(key, body.length + offset),
        body,
      );
      expect(response.status).toBe(403);
      expect(await store.findObject(key)).toBeNull();
    },
  );

  test('refuses an upload URL edited to name another key', async () => {
    const upload = await store.signUpload(key, body.length);
    const url = upload.url.replace('page.png', 'other.png');
    expect((await sendUpload({ ...upload, url }, body)).status).toBe(403);
  });

  test('refuses an expired upload URL', async () => {
    const signedAt = Date.now() - UPLOAD_RESERVATION_TTL_MS - MINUTE_MS;
    const upload = await signAtTime(signedAt, () =>
      store.signUpload(key, body.length),
    );
    expect((await sendUpload(upload, body)).status).toBe(403);
  });

  test('serves a signed download with its content type', async () => {
    await store.putObject(key, body, 'image/png');
    const response = await fetch(await store.signDownload(key));
    expect(response.headers.get('content-type')).toBe('image/png');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(body);
  });

  test('preserves an attachment name with quotes and non-ASCII letters', async () => {
    const filename = 'Étiquette "Київ" 50% + v2.pdf';
    await store.putObject(key, body, 'image/png');
    const response = await fetch(await store.signDownload(key, filename));
    expect(
      parseContentDisposition(response.headers.get('content-disposition')),
    ).toMatchObject({
      type: 'attachment',
      parameters: { filename },
    });
  });

  test('returns the same download URL within a signing interval', async () => {
    const intervalStart = Date.UTC(2027, 0, 1);
    const signUrl = () => store.signDownload(key);
    expect(await signAtTime(intervalStart + 4 * MINUTE_MS, signUrl)).toBe(
      await signAtTime(intervalStart, signUrl),
    );
  });

  test('refuses an expired download URL', async () => {
    await store.putObject(key, body, 'image/png');
    const url = await signAtTime(Date.now() - SIGNED_URL_TTL_MS, () =>
      store.signDownload(key),
    );
    expect((await fetch(url)).status).toBe(403);
  });

  test('refuses an unsigned download', async () => {
    await store.putObject(key, body, 'image/png');
    const [unsignedUrl] = (await store.signDownload(key)).split('?');
    expect((await fetch(unsignedUrl)).status).toBe(403);
  });
}

describe('directory object store', () =>
  defineContractTests(startDirectoryStore));

const describeWithSeaweed = process.env.WEED_PATH ? describe : describe.skip;
describeWithSeaweed('S3 object store (requires WEED_PATH)', () =>
  defineContractTests(startS3Store),
);
