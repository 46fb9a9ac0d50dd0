import { execFile } from 'node:child_process';
import { symlink } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { AppError, type ErrorCode } from '../../core/errors';
import { CONVERSION_TIMEOUT_MS } from '../../functions/src/office/createOfficeConverter';
import type { OfficeConverter } from '../../functions/src/office/officeConverter';
import { withTemporaryDirectory } from '../../functions/src/temporaryDirectory';

/**
 * Runs the deployed converter in a child process that sees only the packages
 * installed in `codebaseDirectory`, and no PATH. Needs the deployed Node version.
 */
export function createInstalledKitConverter(
  codebaseDirectory: string,
  timeoutMs: number = CONVERSION_TIMEOUT_MS,
): OfficeConverter {
  return {
    convertToPdf: ({ kind, inputPath, outputPath }) =>
      withTemporaryDirectory(async directory => {
        const entryPath = join(directory, 'kitEntry.js');
        await build({
          entryPoints: [join(__dirname, 'kitEntry.ts')],
          outfile: entryPath,
          bundle: true,
          platform: 'node',
          packages: 'external',
        });
        await symlink(
          resolve(codebaseDirectory, 'node_modules'),
          join(directory, 'node_modules'),
        );
        const { stdout } = await promisify(execFile)(
          process.execPath,
          [entryPath, kind, inputPath, outputPath, String(timeoutMs)],
          { env: { PATH: directory } },
        );
        if (stdout) {
          const failure = JSON.parse(stdout) as {
            code: ErrorCode;
            message: string;
          };
          throw new AppError(failure.code, failure.message);
        }
      }),
  };
}
