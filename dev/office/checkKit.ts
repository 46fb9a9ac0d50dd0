// Converts Office files on the deployed build and prints one JSON line for each.
// Exits with 1 when a file does not convert or its PDF has no text.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getErrorCode } from '../../core/errors';
import { identifyOfficeFile } from '../../functions/src/office/identifyOfficeFile';
import type { OfficeConverter } from '../../functions/src/office/officeConverter';
import { withTemporaryDirectory } from '../../functions/src/temporaryDirectory';
import { readPageTexts } from '../poppler';
import { createInstalledKitConverter } from './installedKitConverter';

function convertToPageTexts(
  converter: OfficeConverter,
  inputPath: string,
): Promise<string[]> {
  return withTemporaryDirectory(async directory => {
    const outputPath = join(directory, 'converted.pdf');
    const kind = await identifyOfficeFile(inputPath);
    await converter.convertToPdf({ kind, inputPath, outputPath });
    return readPageTexts(await readFile(outputPath));
  });
}

async function checkFiles(
  converter: OfficeConverter,
  files: string[],
): Promise<void> {
  for (const file of files) {
    try {
      const pageTexts = await convertToPageTexts(converter, file);
      const characterCounts = pageTexts.map(text => text.length);
      console.log(JSON.stringify({ file, outcome: 'ready', characterCounts }));
      if (characterCounts.every(count => count === 0)) {
        process.exitCode = 1;
      }
    } catch (error) {
      console.error(`${file}: ${String(error)}`);
      console.log(JSON.stringify({ file, outcome: getErrorCode(error) }));
      process.exitCode = 1;
    }
  }
}

const [codebaseDirectory, ...files] = process.argv.slice(2);
if (files.length > 0) {
  void checkFiles(createInstalledKitConverter(codebaseDirectory), files);
} else {
  console.error(
    'Usage: node --import tsx dev/office/checkKit.ts CODEBASE_DIRECTORY FILE...',
  );
  process.exitCode = 2;
}
