import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** In a child process, because Vite reads and writes the process-wide NODE_ENV. */
export async function buildWithVite(
  configPath: string,
  outputDirectory: string,
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      '--config',
      configPath,
      '--outDir',
      outputDirectory,
    ],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
}

/** The `review` function serves the page from a directory beside its bundle. */
export function buildReviewerPage(apiDirectory: string): Promise<void> {
  return buildWithVite(
    'reviewer/vite.config.mts',
    join(apiDirectory, 'reviewer'),
  );
}
