import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import firebaseConfig from '../../firebase.json';
import { apiSecrets } from '../../functions/src/settings/apiSettings';
import { baseSecrets } from '../../functions/src/settings/baseSettings';
import {
  startEmulators,
  type RunningEmulators,
} from '../emulators/startEmulators';
import {
  DEV_REGION,
  getFunctionUrl,
  LOOPBACK_HOST,
  type DevEndpoints,
} from '../endpoints';
import { startSeaweed } from '../storage/startSeaweed';
import { startInbox } from './startInbox';

const UNUSED_STORE_VALUE = '1';

function writeDotenv(
  path: string,
  values: Record<string, string>,
): Promise<void> {
  const lines = Object.entries(values).map(
    ([name, value]) => `${name}="${value}"\n`,
  );
  return writeFile(path, lines.join(''));
}

/**
 * Runs an installed copy of `dist/` in the emulators, against SeaweedFS and the
 * local inbox. Its store clients are the real ones, so send it no purchase.
 */
export async function startDeployedBackend(
  endpoints: DevEndpoints,
  deploymentDirectory: string,
): Promise<RunningEmulators> {
  const { ports } = endpoints;
  const seaweed = await startSeaweed(process.env.WEED_PATH ?? 'weed');
  const settings = {
    DEPLOY_REGION: DEV_REGION,
    SERVICE_ACCOUNT_EMAIL: 'functions@inkpass.test',
    REVIEW_BASE_URL: getFunctionUrl(endpoints, 'review'),
    TASK_URL: getFunctionUrl(endpoints, 'runTask'),
    S3_BUCKET_URL: seaweed.config.bucketUrl,
    S3_REGION: seaweed.config.region,
    S3_ACCESS_KEY_ID: seaweed.config.accessKeyId,
    MAIL_FROM: 'hello@inkpass.test',
    FAIR_USE_GB: '1',
    APPLE_APP_ID: UNUSED_STORE_VALUE,
    APPLE_ISSUER_ID: UNUSED_STORE_VALUE,
    APPLE_KEY_ID: UNUSED_STORE_VALUE,
    PLAY_PUSH_AUDIENCE: UNUSED_STORE_VALUE,
    PLAY_PUSH_SERVICE_ACCOUNT: UNUSED_STORE_VALUE,
  };
  // The emulator would ask Secret Manager for any declared secret without a local value.
  const declaredSecrets = Object.values({ ...baseSecrets, ...apiSecrets });
  const secrets = {
    ...Object.fromEntries(
      declaredSecrets.map(secret => [secret.name, randomUUID()]),
    ),
    S3_SECRET_ACCESS_KEY: seaweed.config.secretAccessKey,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}?ignoreTLS=true`,
  };
  for (const { source } of firebaseConfig.functions) {
    await writeDotenv(join(deploymentDirectory, source, '.env'), settings);
    await writeDotenv(
      join(deploymentDirectory, source, '.secret.local'),
      secrets,
    );
  }

  const [emulators, stopInbox] = await Promise.all([
    startEmulators({ ...endpoints, runDirectory: deploymentDirectory }),
    startInbox(ports, join(deploymentDirectory, 'mail')),
  ]);
  return {
    logPath: emulators.logPath,
    stop: async () => {
      await Promise.all([emulators.stop(), stopInbox(), seaweed.stop()]);
    },
  };
}
