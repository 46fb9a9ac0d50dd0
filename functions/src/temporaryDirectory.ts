import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A function's temporary files occupy its memory and outlive the request. */
export async function withTemporaryDirectory<Result>(
  runInDirectory: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'inkpass-'));
  try {
    return await runInDirectory(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
