import { execFileSync, spawnSync } from 'node:child_process';
import which from 'which';
import { DEFAULT_PORTS } from '../endpoints';

const { auth, firestore, functions, inbox, media } = DEFAULT_PORTS;
const FORWARDED_PORTS = [auth, firestore, functions, inbox, media];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function listDeviceSerials(adbPath: string): string[] {
  const output = execFileSync(adbPath, ['devices'], { encoding: 'utf8' });
  return [...output.matchAll(/^(\S+)\tdevice\s*$/gm)].map(match => match[1]);
}

const adbPath =
  which.sync('adb', { nothrow: true }) ??
  exitWithMessage("adb is not on PATH. Add the Android SDK's platform-tools.");
const serials = listDeviceSerials(adbPath);
if (serials.length === 0) {
  exitWithMessage('adb lists no device. Connect a phone or start an emulator.');
}

// The servers of `npm run dev` listen only on this computer's loopback address.
for (const serial of serials) {
  for (const port of FORWARDED_PORTS) {
    const socket = `tcp:${port}`;
    execFileSync(adbPath, ['-s', serial, 'reverse', socket, socket]);
  }
}

const { status } = spawnSync(
  process.execPath,
  ['node_modules/react-native/cli.js', 'run-android', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
