import { startDatabaseEmulators } from '../../dev/emulators/startDatabaseEmulators';

export default async function startEmulators() {
  // Already set under `firebase emulators:exec`.
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    globalThis.stopEmulators = await startDatabaseEmulators();
  }
}
