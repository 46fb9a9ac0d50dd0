import type { ConverterOptions } from '@deepseek-ai/libreoffice-kit';
import { AppError } from '../../../core/errors';
import {
  MAX_DETAIL_DPI,
  MAX_OFFICE_UNPACKED_BYTES,
} from '../../../core/limits';
import {
  CONVERSION_TIMEOUT_MS,
  createOfficeConverter,
} from './createOfficeConverter';
import { resolveKitPaths } from './kitPaths';
import type { OfficeConverter } from './officeConverter';
import { FONT_SUBSTITUTES } from './officeFonts';
import { MAX_PART_COUNT } from './officePackage';

/** The defaults would refuse files that are within our limits, and reduce pictures to 144 dpi. */
const KIT_OPTIONS: ConverterOptions = {
  maxInputBytes: MAX_OFFICE_UNPACKED_BYTES,
  maxOutputBytes: MAX_OFFICE_UNPACKED_BYTES,
  maxUncompressedBytes: MAX_OFFICE_UNPACKED_BYTES,
  maxArchiveEntries: MAX_PART_COUNT,
  maxImageResolution: MAX_DETAIL_DPI,
  fontFallbacks: FONT_SUBSTITUTES,
  fontMetadataCacheDirectory: false,
};

/** The deployed converter. Each conversion is its own process, killed after `timeoutMs`. */
export function createKitConverter(
  timeoutMs: number = CONVERSION_TIMEOUT_MS,
): OfficeConverter {
  return createOfficeConverter(async ({ inputPath, outputPath }) => {
    const { createConverter } = await import('@deepseek-ai/libreoffice-kit');
    const converter = await createConverter({
      ...KIT_OPTIONS,
      timeoutMs,
      fontDirectories: [resolveKitPaths().fontDirectory],
    });
    try {
      await converter.render({ inputPath, outputPath });
    } catch (cause) {
      throw new AppError('unreadable', `Conversion failed: ${String(cause)}`, {
        cause,
      });
    } finally {
      await converter.dispose();
    }
  });
}
