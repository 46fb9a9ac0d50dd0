import { existsSync } from 'node:fs';
import { copyFile, cp } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { AppError } from '../../core/errors';
import { MAX_DETAIL_DPI } from '../../core/limits';
import {
  CONVERSION_TIMEOUT_MS,
  createOfficeConverter,
} from '../../functions/src/office/createOfficeConverter';
import type { OfficeConverter } from '../../functions/src/office/officeConverter';
import { withTemporaryDirectory } from '../../functions/src/temporaryDirectory';
import { runSoffice } from './runSoffice';
import { ensureSofficeTemplate } from './sofficeTemplate';

const EXPORT_FILTERS = {
  docx: 'writer_pdf_Export',
  xlsx: 'calc_pdf_Export',
  pptx: 'impress_pdf_Export',
};

const EXPORT_OPTIONS = JSON.stringify({
  MaxImageResolution: { type: 'long', value: MAX_DETAIL_DPI },
});

/** Converts with the machine's own LibreOffice: `SOFFICE_PATH`, or `soffice` on PATH. */
export function createSofficeConverter(
  timeoutMs: number = CONVERSION_TIMEOUT_MS,
): OfficeConverter {
  return createOfficeConverter(({ kind, inputPath, outputPath }) =>
    withTemporaryDirectory(async directory => {
      const templateDirectory = await ensureSofficeTemplate();
      const profileDirectory = join(directory, 'profile');
      await cp(join(templateDirectory, 'profile'), profileDirectory, {
        recursive: true,
      });
      const format = `pdf:${EXPORT_FILTERS[kind]}:${EXPORT_OPTIONS}`;
      await runSoffice({
        commandArguments: [
          '--convert-to',
          format,
          '--outdir',
          directory,
          inputPath,
        ],
        profileDirectory,
        xdgDirectory: templateDirectory,
        timeoutMs,
      });
      // soffice exits with 0 even when it cannot load the document.
      const pdfPath = join(directory, `${parse(inputPath).name}.pdf`);
      if (!existsSync(pdfPath)) {
        throw new AppError('unreadable', 'soffice wrote no PDF');
      }
      await copyFile(pdfPath, outputPath);
    }),
  );
}
