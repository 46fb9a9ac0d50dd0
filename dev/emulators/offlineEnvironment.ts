import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LOOPBACK_HOST } from '../endpoints';

const DISCARD_PORT = 9;

/** Stops Google's client libraries from contacting the cloud metadata server. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${DISCARD_PORT}`,
};

/** Disables the Firebase CLI's telemetry, update check and message of the day. */
export async function createOfflineEnvironment(
  runDirectory: string,
): Promise<NodeJS.ProcessEnv> {
  const configHome = join(runDirectory, 'config');
  await mkdir(join(configHome, 'configstore'), { recursive: true });
  await writeFile(
    join(configHome, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    ...NO_METADATA_ENVIRONMENT,
    XDG_CONFIG_HOME: configHome,
    NO_UPDATE_NOTIFIER: '1',
    CI: 'true',
    npm_config_offline: 'true',
  };
}
