import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import {
  setGlobalOptions,
  type GlobalOptions,
} from 'firebase-functions/options';
import { projectID } from 'firebase-functions/params';
import { baseSecrets, baseSettings } from '../settings/baseSettings';
import { requireSetting } from '../settings/requireSetting';

/** Call before defining any function. */
export function configureCodebase(
  additionalSecrets: GlobalOptions['secrets'] = [],
): void {
  setGlobalOptions({
    region: baseSettings.region,
    serviceAccount: baseSettings.serviceAccount,
    secrets: [...Object.values(baseSecrets), ...additionalSecrets],
  });
  onInit(() => {
    initializeApp({
      projectId: projectID.value(),
      serviceAccountId: requireSetting(baseSettings.serviceAccount),
    });
  });
}
