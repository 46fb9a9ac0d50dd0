import { copyFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import { buildWithVite } from '../../tools/viteBuilds';
import type { DevSettings } from '../functions/devServices';
import { listenOnLoopback } from '../listen';
import { createRunDirectory } from '../paths';
import { allocateDevPorts } from '../ports';
import { createPreviewRouter } from './previewRouter';
import { startBackend } from './startBackend';
import { startDeployedBackend } from './startDeployedBackend';

export interface TestStack {
  settings: DevSettings;
  stop: () => Promise<void>;
}

/** A complete, empty stack on free ports, with an optimized build of the preview. */
export async function startTestStack(
  deploymentDirectory?: string,
): Promise<TestStack> {
  const runDirectory = await createRunDirectory();
  const ports = await allocateDevPorts();
  const settings = {
    projectId: `demo-${ports.firestore}`,
    ports,
    mediaDirectory: join(runDirectory, 'media'),
  };
  const previewDirectory = join(runDirectory, 'preview');
  const [backend] = await Promise.all([
    deploymentDirectory
      ? startDeployedBackend(settings, deploymentDirectory)
      : startBackend(settings, runDirectory),
    buildWithVite('dev/preview/vite.config.mts', previewDirectory),
  ]);
  const previewApp = express()
    .use(createPreviewRouter(settings), express.static(previewDirectory))
    .use((_request, response) =>
      response.sendFile('index.html', { root: previewDirectory }),
    );
  const previewServer = await listenOnLoopback(previewApp, ports.app);

  return {
    settings,
    stop: async () => {
      await Promise.all([previewServer.stop(), backend.stop()]);
      await copyFile(
        backend.logPath,
        join(runDirectory, '../last-test-stack.log'),
      );
      await rm(runDirectory, { recursive: true });
    },
  };
}
