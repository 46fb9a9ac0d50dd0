import { getFirestore } from 'firebase-admin/firestore';
import type { BaseServices } from '../services';
import { baseSecrets, baseSettings } from '../settings/baseSettings';
import { requireSetting } from '../settings/requireSetting';
import { createS3ObjectStore } from '../storage/s3ObjectStore';

export function createBaseServices(): BaseServices {
  return {
    firestore: getFirestore(),
    objectStore: createS3ObjectStore({
      bucketUrl: requireSetting(baseSettings.bucketUrl),
      region: requireSetting(baseSettings.bucketRegion),
      accessKeyId: requireSetting(baseSettings.accessKeyId),
      secretAccessKey: requireSetting(baseSecrets.secretAccessKey),
    }),
    getCurrentTime: Date.now,
  };
}
