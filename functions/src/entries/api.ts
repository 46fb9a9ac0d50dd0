import { getAuth } from 'firebase-admin/auth';
import { GIGABYTE } from '../../../core/limits';
import { createStoreVerifiers } from '../billing/createStoreVerifiers';
import { defineApiFunctions } from '../definitions/defineApiFunctions';
import { createSmtpMailer } from '../mail/smtpMailer';
import { createRemoteTaskRunner } from '../onDemand/remoteTaskRunner';
import { apiSecrets, apiSettings } from '../settings/apiSettings';
import { baseSecrets } from '../settings/baseSettings';
import {
  requireIntegerSetting,
  requireSetting,
} from '../settings/requireSetting';
import { configureCodebase } from './configureCodebase';
import { createBaseServices } from './createBaseServices';

configureCodebase(Object.values(apiSecrets));

export const { signIn, owner, review, storeNotices, deleteData, sweep } =
  defineApiFunctions(() => ({
    ...createBaseServices(),
    auth: getAuth(),
    mailer: createSmtpMailer({
      url: requireSetting(apiSecrets.smtpUrl),
      from: requireSetting(apiSettings.mailFrom),
    }),
    storeVerifiers: createStoreVerifiers({
      appStore: {
        appAppleId: requireIntegerSetting(apiSettings.appleAppId),
        issuerId: requireSetting(apiSettings.appleIssuerId),
        keyId: requireSetting(apiSettings.appleKeyId),
        privateKey: requireSetting(apiSecrets.applePrivateKey),
      },
      googlePlay: {
        pushAudience: requireSetting(apiSettings.playPushAudience),
        pushServiceAccount: requireSetting(apiSettings.playPushServiceAccount),
      },
    }),
    runTask: createRemoteTaskRunner(
      requireSetting(apiSettings.taskUrl),
      requireSetting(baseSecrets.taskSecret),
    ),
    config: {
      reviewBaseUrl: requireSetting(apiSettings.reviewBaseUrl),
      fairUseBytes:
        requireIntegerSetting(apiSettings.fairUseGigabytes) * GIGABYTE,
      hashingSecret: requireSetting(apiSecrets.hashingSecret),
    },
  }));
