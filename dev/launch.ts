import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE_MS } from '../core/limits';
import { runSweep } from '../functions/src/sweep/runSweep';
import { DEFAULT_ENDPOINTS, getLoopbackUrl } from './endpoints';
import { ROOT_DIRECTORY } from './paths';
import { requireFreePorts } from './ports';
import { hasLibreOffice, requireJava, SetupError } from './prerequisites';
import { ensureSampleAccount } from './seed/sampleAccount';
import { connectToStack } from './stack/connectToStack';
import { startBackend } from './stack/startBackend';
import { startPreviewServer } from './stack/startPreviewServer';
import { watchServerSources } from './stack/watchSources';

const DATA_DIRECTORY = join(ROOT_DIRECTORY, '.dev-data');
const RUN_DIRECTORY = join(ROOT_DIRECTORY, '.cache/dev');
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Replaces earlier listeners: Vite's would exit before the data is exported. */
function handleStopSignals(listener: () => void): void {
  for (const signal of STOP_SIGNALS) {
    process.removeAllListeners(signal).on(signal, listener);
  }
}

async function launchDevStack(): Promise<void> {
  const settings = {
    ...DEFAULT_ENDPOINTS,
    mediaDirectory: join(DATA_DIRECTORY, 'media'),
  };
  requireJava();
  await requireFreePorts(settings.ports);
  if (!hasLibreOffice()) {
    console.warn(
      'LibreOffice (soffice) is not on PATH, so Word, Excel and PowerPoint uploads will fail. Install it, or set SOFFICE_PATH.',
    );
  }

  console.log('Starting Inkpass…');
  handleStopSignals(() => process.exit(1));
  await rm(RUN_DIRECTORY, { recursive: true, force: true });
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const backend = await startBackend(
    settings,
    RUN_DIRECTORY,
    join(DATA_DIRECTORY, 'emulators'),
  );
  const stack = connectToStack(settings);
  const [stopPreview, { shareUrl }] = await Promise.all([
    startPreviewServer(settings, stack),
    ensureSampleAccount(stack),
  ]);
  watchServerSources(backend.rebuild);
  const sweepTimer = setInterval(
    () => void runSweep(stack.services).catch(console.error),
    MINUTE_MS,
  );

  console.log(`App: ${stack.appUrl}/frame.html`);
  console.log(
    `Review link: ${shareUrl ?? 'none, because the sample account has no files'}`,
  );
  console.log(`Inbox: ${getLoopbackUrl(settings.ports.inbox)}`);
  console.log(`Function logs: ${backend.logPath}`);

  await new Promise<void>(resolve => handleStopSignals(resolve));
  console.log('Saving data and stopping…');
  clearInterval(sweepTimer);
  await Promise.all([stopPreview(), backend.stop()]);
}

launchDevStack().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
