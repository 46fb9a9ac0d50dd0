import { defineSecret, defineString } from 'firebase-functions/params';
import { DEFAULT_FAIR_USE_BYTES, GIGABYTE } from '../../../core/limits';

export const apiSettings = {
  reviewBaseUrl: defineString('REVIEW_BASE_URL'),
  taskUrl: defineString('TASK_URL'),
  mailFrom: defineString('MAIL_FROM'),
  fairUseGigabytes: defineString('FAIR_USE_GB', {
    default: String(DEFAULT_FAIR_USE_BYTES / GIGABYTE),
  }),
  appleAppId: defineString('APPLE_APP_ID'),
  appleIssuerId: defineString('APPLE_ISSUER_ID'),
  appleKeyId: defineString('APPLE_KEY_ID'),
  playPushAudience: defineString('PLAY_PUSH_AUDIENCE'),
  playPushServiceAccount: defineString('PLAY_PUSH_SERVICE_ACCOUNT'),
};

export const apiSecrets = {
  smtpUrl: defineSecret('SMTP_URL'),
  hashingSecret: defineSecret('HASHING_SECRET'),
  applePrivateKey: defineSecret('APPLE_PRIVATE_KEY'),
};
