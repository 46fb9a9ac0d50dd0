import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

export const PARTIAL_SUFFIX = '.partial';

/** Like an S3 PUT: readers see the whole object or none of it. */
export async function writeAtomically(
  path: string,
  writeTo: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}${PARTIAL_SUFFIX}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeTo(temporaryPath);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
