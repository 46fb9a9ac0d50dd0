import { listenOnLoopback } from '../../../dev/listen';
import { createS3Client } from '../../../functions/src/storage/s3Client';
import { createS3ObjectStore } from '../../../functions/src/storage/s3ObjectStore';

const credentials = {
  region: 'us-east-1',
  accessKeyId: 'id',
  secretAccessKey: 'secret',
};

let server;
afterEach(async () => {
  await server?.stop();
  server = undefined;
});

async function startStore(listener) {
  server = await listenOnLoopback(listener);
  return createS3ObjectStore({
    ...credentials,
    bucketUrl: `${server.url}/bucket`,
  });
}

test('retries a request that returns status 503', async () => {
  const statuses = [503, 200];
  const store = await startStore((_request, response) =>
    response.writeHead(statuses.shift()).end('content'),
  );
  expect(String(await store.getObject('key'))).toBe('content');
});

test('repeats a request whose connection was reset', async () => {
  let requestCount = 0;
  const store = await startStore((request, response) =>
    ++requestCount === 1 ? request.socket.destroy() : response.end('content'),
  );
  expect(String(await store.getObject('key'))).toBe('content');
});

test('rejects a copy that reports an error under status 200', async () => {
  const store = await startStore((_request, response) =>
    response.end('<Error><Code>InternalError</Code></Error>'),
  );
  await expect(store.copyObject('source', 'copy')).rejects.toThrow(
    'did not complete',
  );
});

test('does not report an object as missing when access is denied', async () => {
  const store = await startStore((_request, response) =>
    response.writeHead(403).end(),
  );
  await expect(store.findObject('key')).rejects.toThrow('status 403');
});

test.each(['https://s3.example.com/proofs/', 'https://proofs.s3.example.com'])(
  'derives the bucket name from %s',
  bucketUrl => {
    const client = createS3Client({ ...credentials, bucketUrl });
    expect(client.getCopySource('staging/a')).toBe('/proofs/staging/a');
  },
);
