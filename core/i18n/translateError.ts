import type { TFunction } from 'i18next';
import type { ErrorCode } from '../errors';
import * as limits from '../limits';

const limitValues = {
  codeLength: limits.SIGN_IN_CODE_LENGTH,
  freeStorageMb: limits.FREE_MAX_STORAGE_BYTES / limits.MEGABYTE,
  freeVersions: limits.FREE_MAX_VERSIONS,
  maxCommentLength: limits.MAX_COMMENT_LENGTH,
  maxDisplayNameLength: limits.MAX_DISPLAY_NAME_LENGTH,
  maxFileNameLength: limits.MAX_FILE_NAME_LENGTH,
  maxMegapixels: limits.MAX_IMAGE_PIXELS / 1_000_000,
  maxPages: limits.MAX_PAGE_COUNT,
  maxThreads: limits.MAX_THREADS_PER_VERSION,
  maxUnpackedGb: limits.MAX_OFFICE_UNPACKED_BYTES / limits.GIGABYTE,
  maxUploadMb: limits.MAX_UPLOAD_BYTES / limits.MEGABYTE,
};

export function translateError(
  t: TFunction<'errors'>,
  code: ErrorCode,
): string {
  return t(code, limitValues);
}
