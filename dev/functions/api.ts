import { defineApiFunctions } from '../../functions/src/definitions/defineApiFunctions';
import { createDevServices, readDevSettings } from './devServices';
import { initializeAdminApp } from './initializeAdminApp';

const app = initializeAdminApp(process.env.GCLOUD_PROJECT);

// The emulator fires no schedule, so the launcher runs the sweep itself.
export const { signIn, owner, review, storeNotices, deleteData } =
  defineApiFunctions(() => createDevServices(app, readDevSettings()));
