import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { findFirebaseCli, requireJava, SetupError } from '../prerequisites';
import { createOfflineEnvironment } from './offlineEnvironment';
import { writeEmulatorConfig, type EmulatorPorts } from './writeEmulatorConfig';

export interface EmulatorOptions {
  projectId: string;
  ports: EmulatorPorts;
  runDirectory: string;
  /** Auth and Firestore data is imported from here at start and exported at stop. */
  exportDirectory?: string;
}

export interface RunningEmulators {
  logPath: string;
  stop: () => Promise<void>;
}

function buildCliArguments({
  projectId,
  ports,
  exportDirectory,
}: EmulatorOptions): string[] {
  const emulatorNames = ports.functions
    ? 'auth,firestore,functions'
    : 'auth,firestore';
  const cliArguments = [
    'emulators:start',
    `--only=${emulatorNames}`,
    `--project=${projectId}`,
  ];
  if (exportDirectory) {
    cliArguments.push(`--export-on-exit=${exportDirectory}`);
  }
  if (exportDirectory && existsSync(exportDirectory)) {
    cliArguments.push(`--import=${exportDirectory}`);
  }
  return cliArguments;
}

export async function startEmulators(
  options: EmulatorOptions,
): Promise<RunningEmulators> {
  requireJava();
  const { runDirectory, ports } = options;
  await writeEmulatorConfig(runDirectory, ports);

  const cli = spawn(findFirebaseCli(), buildCliArguments(options), {
    cwd: runDirectory,
    env: {
      ...process.env,
      ...(await createOfflineEnvironment(runDirectory)),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    // In this process group, Ctrl-C would signal it twice, which skips the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const interruptCli = (): void => void cli.kill('SIGINT');
  process.once('exit', interruptCli);

  const logPath = join(runDirectory, 'emulators.log');
  const log = createWriteStream(logPath);
  cli.stdout.pipe(log);
  cli.stderr.pipe(log, { end: false });

  const exited = once(cli, 'exit');
  await new Promise<void>((resolve, reject) => {
    const startError = new SetupError(
      `The emulators did not start. See ${logPath}.`,
    );
    createInterface(cli.stdout).on('line', line => {
      if (line.includes('All emulators ready')) {
        resolve();
      } else if (line.includes('Failed to load function definition')) {
        reject(startError);
      }
    });
    exited.then(() => reject(startError), reject);
  });

  return {
    logPath,
    stop: async () => {
      process.off('exit', interruptCli);
      interruptCli();
      await exited;
    },
  };
}
