/** For failures of background work that the user cannot act on. */
export function logError(error: unknown): void {
  console.warn(error);
}
