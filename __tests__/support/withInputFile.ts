import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withTemporaryDirectory } from '../../functions/src/temporaryDirectory';

/** The file has no extension, as in a render job. */
export function withInputFile<Result>(
  bytes: Uint8Array,
  readInput: (inputPath: string) => Promise<Result>,
) {
  return withTemporaryDirectory(async directory => {
    const inputPath = join(directory, 'source');
    await writeFile(inputPath, bytes);
    return readInput(inputPath);
  });
}
