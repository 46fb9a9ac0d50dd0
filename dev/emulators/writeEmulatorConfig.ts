import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST } from '../endpoints';
import { ROOT_DIRECTORY } from '../paths';
import { allocatePort } from '../ports';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  /** When set, the run directory must contain the codebases that firebase.json names. */
  functions?: number;
}

/** Writes the project's firebase.json with every emulator bound to loopback. */
export async function writeEmulatorConfig(
  runDirectory: string,
  ports: EmulatorPorts,
): Promise<void> {
  const host = LOOPBACK_HOST;
  const { rules } = firebaseConfig.firestore;
  const config = {
    firestore: { rules },
    functions: ports.functions ? firebaseConfig.functions : undefined,
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: await allocatePort(),
      },
      functions: { host, port: ports.functions },
      eventarc: { host, port: await allocatePort() },
      hub: { host, port: await allocatePort() },
      logging: { host, port: await allocatePort() },
      tasks: { host, port: await allocatePort() },
      ui: { enabled: false },
      // Test files isolate their data by project id.
      singleProjectMode: false,
    },
  };
  await copyFile(join(ROOT_DIRECTORY, rules), join(runDirectory, rules));
  await writeFile(join(runDirectory, 'firebase.json'), JSON.stringify(config));
}
