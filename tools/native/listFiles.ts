import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Searches `directory` recursively, and throws when nothing matches so that no check passes vacuously. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(path => join(directory, path))
    .filter(path => pattern.test(path));
  if (paths.length === 0) {
    throw new Error(`No file in ${directory} matches ${pattern}`);
  }
  return paths;
}
