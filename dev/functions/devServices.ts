import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEFAULT_FAIR_USE_BYTES } from '../../core/limits';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { createRemoteTaskRunner } from '../../functions/src/onDemand/remoteTaskRunner';
import type { ApiServices } from '../../functions/src/services';
import { createLocalVerifiers } from '../billing/localVerifiers';
import {
  getFunctionUrl,
  getLoopbackUrl,
  LOOPBACK_HOST,
  type DevEndpoints,
} from '../endpoints';
import { createDirectoryObjectStore } from '../storage/directoryObjectStore';

export const DEV_SECRET = 'local-development-only';

export interface DevSettings extends DevEndpoints {
  mediaDirectory: string;
}

/** The launcher passes the settings to the emulator's workers as JSON. */
export function readDevSettings(): DevSettings {
  return JSON.parse(process.env.DEV_SETTINGS ?? '{}') as DevSettings;
}

export function createDevServices(
  app: App,
  settings: DevSettings,
): ApiServices {
  const { ports, mediaDirectory } = settings;
  const mailer = createSmtpMailer({
    url: `smtp://${LOOPBACK_HOST}:${ports.smtp}?ignoreTLS=true`,
    from: 'Inkpass <hello@inkpass.test>',
  });
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    objectStore: createDirectoryObjectStore({
      directory: mediaDirectory,
      baseUrl: getLoopbackUrl(ports.media),
      secret: DEV_SECRET,
    }),
    getCurrentTime: Date.now,
    mailer,
    // Text messages are recorded in the local inbox.
    sms: {
      sendText: (phoneNumber, text) =>
        mailer.sendMail({
          to: 'sms@inkpass.test',
          subject: `SMS to ${phoneNumber}`,
          text,
        }),
    },
    storeVerifiers: createLocalVerifiers(),
    runTask: createRemoteTaskRunner(
      getFunctionUrl(settings, 'runTask'),
      DEV_SECRET,
    ),
    config: {
      reviewBaseUrl: getFunctionUrl(settings, 'review'),
      fairUseBytes: DEFAULT_FAIR_USE_BYTES,
      hashingSecret: DEV_SECRET,
    },
  };
}
