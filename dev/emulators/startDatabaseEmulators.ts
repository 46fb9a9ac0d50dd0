import { rm } from 'node:fs/promises';
import { LOOPBACK_HOST } from '../endpoints';
import { createRunDirectory } from '../paths';
import { allocatePort } from '../ports';
import { NO_METADATA_ENVIRONMENT } from './offlineEnvironment';
import { startEmulators } from './startEmulators';
import type { EmulatorPorts } from './writeEmulatorConfig';

/** Points firebase-admin at the emulators, in this process and its children. */
export function setEmulatorEnvironment(ports: EmulatorPorts): void {
  Object.assign(process.env, NO_METADATA_ENVIRONMENT, {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  });
}

/** Starts Auth and Firestore for handlers that run in process. Returns the stop function. */
export async function startDatabaseEmulators(): Promise<() => Promise<void>> {
  const runDirectory = await createRunDirectory();
  const ports = { auth: await allocatePort(), firestore: await allocatePort() };
  const emulators = await startEmulators({
    projectId: `demo-${ports.firestore}`,
    ports,
    runDirectory,
  });
  setEmulatorEnvironment(ports);
  return async () => {
    await emulators.stop();
    await rm(runDirectory, { recursive: true });
  };
}
