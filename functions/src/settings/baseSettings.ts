import { defineSecret, defineString } from 'firebase-functions/params';

/** Settings of both codebases. */
export const baseSettings = {
  region: defineString('DEPLOY_REGION'),
  serviceAccount: defineString('SERVICE_ACCOUNT_EMAIL'),
  bucketUrl: defineString('S3_BUCKET_URL'),
  bucketRegion: defineString('S3_REGION'),
  accessKeyId: defineString('S3_ACCESS_KEY_ID'),
};

export const baseSecrets = {
  secretAccessKey: defineSecret('S3_SECRET_ACCESS_KEY'),
  taskSecret: defineSecret('TASK_SECRET'),
};
