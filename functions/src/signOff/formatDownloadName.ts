/** At 4 bytes each, this leaves room for a suffix within the 255 bytes of a file name. */
const MAX_STEM_CODE_POINTS = 54;
const MAX_FILE_NAME_BYTES = 255;

/** A file name that every file system accepts. Only `stem` is ever shortened. */
export function formatDownloadName(stem: string, suffix: string): string {
  const isTooLong = Buffer.byteLength(stem + suffix) > MAX_FILE_NAME_BYTES;
  const fittedStem = isTooLong
    ? Array.from(stem).slice(0, MAX_STEM_CODE_POINTS).join('')
    : stem;
  return (fittedStem + suffix).replace(/[\p{Cc}/\\:*?"<>|]|^\./gu, '_');
}
