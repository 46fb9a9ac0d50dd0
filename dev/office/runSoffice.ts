import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pathToFileURL } from 'node:url';
import { AppError } from '../../core/errors';

export const SOFFICE_COMMAND = process.env.SOFFICE_PATH ?? 'soffice';

export interface SofficeRun {
  commandArguments: string[];
  /** Locked for the duration of the run. */
  profileDirectory: string;
  /** Holds `fonts/` and `fontconfig/`. */
  xdgDirectory: string;
  timeoutMs: number;
}

export async function runSoffice({
  commandArguments,
  profileDirectory,
  xdgDirectory,
  timeoutMs,
}: SofficeRun): Promise<void> {
  const profileUrl = pathToFileURL(profileDirectory).href;
  const child = spawn(
    SOFFICE_COMMAND,
    [`-env:UserInstallation=${profileUrl}`, '--headless', ...commandArguments],
    {
      // `soffice` is a launcher, so the timeout has to kill its whole process group.
      detached: true,
      stdio: 'ignore',
      env: {
        ...process.env,
        XDG_CONFIG_HOME: xdgDirectory,
        XDG_DATA_HOME: xdgDirectory,
        TMPDIR: profileDirectory,
      },
    },
  );
  await once(child, 'spawn').catch((cause: unknown) => {
    const message = `Cannot start "${SOFFICE_COMMAND}". Install LibreOffice, or set SOFFICE_PATH.`;
    throw new AppError('unreadable', message, { cause });
  });

  const timer = setTimeout(
    () => process.kill(-child.pid!, 'SIGKILL'),
    timeoutMs,
  );
  await once(child, 'exit');
  clearTimeout(timer);
  if (child.signalCode === 'SIGKILL') {
    throw new AppError('unreadable', `soffice timed out after ${timeoutMs} ms`);
  }
  if (child.exitCode !== 0) {
    throw new AppError('unreadable', `soffice exited with ${child.exitCode}`);
  }
}
