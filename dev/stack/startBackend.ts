import { join } from 'node:path';
import { bundleCodebase } from '../../tools/bundleCodebase';
import { buildReviewerPage } from '../../tools/viteBuilds';
import {
  startEmulators,
  type RunningEmulators,
} from '../emulators/startEmulators';
import { DEV_SECRET, type DevSettings } from '../functions/devServices';
import { listenOnLoopback } from '../listen';
import { createMediaApp } from '../storage/mediaApp';
import { startInbox } from './startInbox';

export interface RunningBackend extends RunningEmulators {
  /** Rebuilds the functions and the reviewer page; the emulator then reloads them. */
  rebuild: () => Promise<void>;
}

/** Starts the emulators on the dev entries, the media server and the inbox. */
export async function startBackend(
  settings: DevSettings,
  runDirectory: string,
  exportDirectory?: string,
): Promise<RunningBackend> {
  const { projectId, ports, mediaDirectory } = settings;
  const apiDirectory = join(runDirectory, 'dist/api');
  const [apiBuild, renderingBuild] = await Promise.all([
    bundleCodebase({
      outputDirectory: apiDirectory,
      entryPoints: { index: 'dev/functions/api.ts' },
    }),
    bundleCodebase({
      outputDirectory: join(runDirectory, 'dist/rendering'),
      entryPoints: {
        index: 'dev/functions/rendering.ts',
        worker: 'functions/src/rendering/worker.ts',
      },
    }),
    buildReviewerPage(apiDirectory),
  ]);

  process.env.DEV_SETTINGS = JSON.stringify(settings);
  const [emulators, mediaServer, stopInbox] = await Promise.all([
    startEmulators({ projectId, ports, runDirectory, exportDirectory }),
    listenOnLoopback(createMediaApp(mediaDirectory, DEV_SECRET), ports.media),
    startInbox(ports, join(runDirectory, 'mail')),
  ]);

  return {
    logPath: emulators.logPath,
    rebuild: async () => {
      await Promise.all([
        apiBuild.rebuild(),
        renderingBuild.rebuild(),
        buildReviewerPage(apiDirectory),
      ]);
    },
    stop: async () => {
      await emulators.stop();
      await Promise.all([
        mediaServer.stop(),
        stopInbox(),
        apiBuild.dispose(),
        renderingBuild.dispose(),
      ]);
    },
  };
}
