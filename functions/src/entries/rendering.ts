import { join } from 'node:path';
import { defineRenderingFunctions } from '../definitions/defineRenderingFunctions';
import { createKitConverter } from '../office/kitConverter';
import { createRenderer } from '../rendering/createRenderer';
import { baseSecrets } from '../settings/baseSettings';
import { requireSetting } from '../settings/requireSetting';
import { configureCodebase } from './configureCodebase';
import { createBaseServices } from './createBaseServices';

configureCodebase();

export const { renderUpload, runTask } = defineRenderingFunctions(
  () => ({
    ...createBaseServices(),
    renderer: createRenderer({
      workerPath: join(__dirname, 'worker.js'),
      officeConverter: createKitConverter(),
    }),
  }),
  () => requireSetting(baseSecrets.taskSecret),
);
