import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '../../core/limits';
import {
  createS3Client,
  type S3Config,
} from '../../functions/src/storage/s3Client';
import { getLoopbackUrl, LOOPBACK_HOST } from '../endpoints';
import { allocatePort } from '../ports';

const START_TIMEOUT_MS = MINUTE_MS;
const RETRY_INTERVAL_MS = 200;

export interface RunningSeaweed {
  config: S3Config;
  stop: () => Promise<void>;
}

async function buildArguments(
  directory: string,
  config: S3Config,
): Promise<string[]> {
  const identityPath = join(directory, 's3.json');
  const credentials = [
    { accessKey: config.accessKeyId, secretKey: config.secretAccessKey },
  ];
  await writeFile(
    identityPath,
    JSON.stringify({
      identities: [{ name: 'inkpass', credentials, actions: ['Admin'] }],
    }),
  );
  const portArguments: string[] = [];
  for (const service of ['master', 'volume', 'filer']) {
    portArguments.push(
      `-${service}.port=${await allocatePort()}`,
      `-${service}.port.grpc=${await allocatePort()}`,
    );
  }
  return [
    'server',
    `-dir=${directory}`,
    `-ip=${LOOPBACK_HOST}`,
    `-ip.bind=${LOOPBACK_HOST}`,
    '-master.telemetry=false',
    '-master.peers=none',
    '-volume.minFreeSpace=0',
    ...portArguments,
    '-s3',
    `-s3.config=${identityPath}`,
    `-s3.port=${new URL(config.bucketUrl).port}`,
    `-s3.port.grpc=${await allocatePort()}`,
    '-s3.port.iceberg=0',
    `-s3.localSocket=${join(directory, 's3.sock')}`,
    `-filer.localSocket=${join(directory, 'filer.sock')}`,
  ];
}

/** Retries until the server accepts requests. */
async function createBucket(config: S3Config): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (true) {
    try {
      await createS3Client(config).sendRequest({ method: 'PUT', key: '' });
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}

/** Starts SeaweedFS, an S3-compatible server, on loopback with one empty bucket. */
export async function startSeaweed(weedPath: string): Promise<RunningSeaweed> {
  const directory = await mkdtemp(join(tmpdir(), 'inkpass-seaweed-'));
  const config: S3Config = {
    bucketUrl: `${getLoopbackUrl(await allocatePort())}/inkpass`,
    region: 'us-east-1',
    accessKeyId: 'inkpass',
    secretAccessKey: randomUUID(),
  };
  const server = spawn(weedPath, await buildArguments(directory, config), {
    cwd: directory,
    stdio: 'ignore',
  });
  await once(server, 'spawn');
  const exited = once(server, 'exit');
  // The data is disposable, and a graceful shutdown takes ten seconds.
  const killServer = (): void => void server.kill('SIGKILL');
  process.once('exit', killServer);

  async function stopServer(): Promise<void> {
    process.off('exit', killServer);
    killServer();
    await exited;
    await rm(directory, { recursive: true });
  }

  try {
    await createBucket(config);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { config, stop: stopServer };
}
