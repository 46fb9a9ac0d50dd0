/** The `code` of a library's error. Safe to log, unlike a message that may quote an address. */
export function getVendorErrorCode(error: unknown): string {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unknown';
}
