import { join } from 'node:path';
import { defineRenderingFunctions } from '../../functions/src/definitions/defineRenderingFunctions';
import { createRenderer } from '../../functions/src/rendering/createRenderer';
import { createSofficeConverter } from '../office/sofficeConverter';
import { createDevServices, DEV_SECRET, readDevSettings } from './devServices';
import { initializeAdminApp } from './initializeAdminApp';

const app = initializeAdminApp(process.env.GCLOUD_PROJECT);

export const { renderUpload, runTask } = defineRenderingFunctions(
  () => ({
    ...createDevServices(app, readDevSettings()),
    renderer: createRenderer({
      workerPath: join(__dirname, 'worker.js'),
      officeConverter: createSofficeConverter(),
    }),
  }),
  () => DEV_SECRET,
);
