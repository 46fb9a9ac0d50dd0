import { execFile } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { AppError } from '../../core/errors';
import type { OfficeConverter } from '../../functions/src/office/officeConverter';
import { withTemporaryDirectory } from '../../functions/src/temporaryDirectory';

export const SOFFICE_COMMAND = process.env.SOFFICE_PATH ?? 'soffice';

export function createSofficeConverter(): OfficeConverter {
  return {
    convertToPdf: ({ kind, inputPath, outputPath }) =>
      withTemporaryDirectory(async directory => {
        const packagePath = join(directory, `document.${kind}`);
        await copyFile(inputPath, packagePath);
        try {
          await promisify(execFile)(SOFFICE_COMMAND, [
            `-env:UserInstallation=${pathToFileURL(join(directory, 'profile')).href}`,
            ...['--headless', '--convert-to', 'pdf'],
            ...['--outdir', directory, packagePath],
          ]);
          await copyFile(join(directory, 'document.pdf'), outputPath);
        } catch (cause) {
          throw new AppError('unreadable', 'soffice failed', { cause });
        }
      }),
  };
}
