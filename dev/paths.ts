import { mkdir, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..');

/** Inside the repository, so that bundles written there resolve its node_modules. */
export async function createRunDirectory(): Promise<string> {
  const cacheDirectory = join(ROOT_DIRECTORY, '.cache');
  await mkdir(cacheDirectory, { recursive: true });
  return mkdtemp(join(cacheDirectory, 'run-'));
}
