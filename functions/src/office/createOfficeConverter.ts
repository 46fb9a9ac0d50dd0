import { MINUTE_MS } from '../../../core/limits';
import { withTemporaryDirectory } from '../temporaryDirectory';
import type { OfficeConverter } from './officeConverter';
import { preparePackage } from './preparePackage';

export const CONVERSION_TIMEOUT_MS = 2 * MINUTE_MS;

/** Wraps a LibreOffice build so that it only ever opens a sanitized copy. */
export function createOfficeConverter(
  runLibreOffice: OfficeConverter['convertToPdf'],
): OfficeConverter {
  return {
    convertToPdf: ({ kind, inputPath, outputPath }) =>
      withTemporaryDirectory(async directory => {
        const packagePath = await preparePackage(kind, inputPath, directory);
        await runLibreOffice({ kind, inputPath: packagePath, outputPath });
      }),
  };
}
