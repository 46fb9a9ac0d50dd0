import { delimiter } from 'node:path';
import which from 'which';
import { SOFFICE_COMMAND } from './office/runSoffice';

/** The launcher prints its message as one line, without a stack trace. */
export class SetupError extends Error {}

export function requireJava(): void {
  if (!which.sync('java', { nothrow: true })) {
    throw new SetupError(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
}

export function requireChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!path) {
    throw new SetupError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return path;
}

export function hasLibreOffice(): boolean {
  return which.sync(SOFFICE_COMMAND, { nothrow: true }) !== null;
}

/** Prefers a system CLI, which may already hold the Firestore emulator; the pinned one downloads it. */
export function findFirebaseCli(): string {
  const systemPath = (process.env.PATH ?? '')
    .split(delimiter)
    .filter(directory => !directory.includes('node_modules'))
    .join(delimiter);
  return (
    which.sync('firebase', { path: systemPath, nothrow: true }) ??
    require.resolve('firebase-tools/lib/bin/firebase.js')
  );
}
