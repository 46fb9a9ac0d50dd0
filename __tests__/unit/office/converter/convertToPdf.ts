import { readFile } from 'node:fs/promises';
import { createInstalledKitConverter } from '../../../../dev/office/installedKitConverter';
import { createSofficeConverter } from '../../../../dev/office/sofficeConverter';
import { identifyOfficeFile } from '../../../../functions/src/office/identifyOfficeFile';
import { withInputFile } from '../../../support/withInputFile';

const { OFFICE_KIT_DIRECTORY } = process.env;

/** Uses the deployed converter when OFFICE_KIT_DIRECTORY names its installation, else `soffice`. */
export function convertToPdf(bytes: Buffer, timeoutMs?: number) {
  const converter = OFFICE_KIT_DIRECTORY
    ? createInstalledKitConverter(OFFICE_KIT_DIRECTORY, timeoutMs)
    : createSofficeConverter(timeoutMs);
  return withInputFile(bytes, async inputPath => {
    const outputPath = `${inputPath}.pdf`;
    const kind = await identifyOfficeFile(inputPath);
    await converter.convertToPdf({ kind, inputPath, outputPath });
    return readFile(outputPath);
  });
}
