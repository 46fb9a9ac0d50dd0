/** Reasons for rejecting an upload outright, as opposed to a retryable render failure. */
export const REFUSAL_CODES = [
  'unsupported',
  'empty-file',
  'too-many-pages',
  'password',
  'no-pdf-content',
  'too-large',
  'too-many-pixels',
  'too-large-unpacked',
] as const;

export const QUOTA_CODES = [
  'quota-active-files',
  'quota-versions',
  'quota-storage',
  'quota-fair-use',
] as const;

/** Each code is a key of the `errors` translation namespace. */
export const ERROR_CODES = [
  ...REFUSAL_CODES,
  ...QUOTA_CODES,
  'internal',
  'invalid-input',
  'not-found',
  'offline',
  'rate-limited',
  'unauthenticated',
  'unavailable',
  'email-invalid',
  'code-malformed',
  'code-incorrect',
  'code-expired',
  'code-attempts-exceeded',
  'sign-in-locked',
  'mail-failed',
  'unreadable',
  'pick-failed',
  'camera-unavailable',
  'upload-failed',
  'upload-expired',
  'version-unfinished',
  'file-archived',
  'file-name-empty',
  'file-name-too-long',
  'display-name-empty',
  'display-name-too-long',
  'comment-empty',
  'comment-too-long',
  'note-required',
  'link-gone',
  'reviewer-unknown',
  'version-superseded',
  'version-processing',
  'version-decided',
  'statement-changed',
  'thread-deleted',
  'thread-limit',
  'not-author',
  'no-decision',
  'rejection-not-standing',
  'purchase-invalid',
  'purchase-expired',
  'purchase-pending',
  'purchase-other-account',
  'store-unavailable',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];
export type QuotaCode = (typeof QUOTA_CODES)[number];
export type ErrorCode = (typeof ERROR_CODES)[number];

/** Users see the translation of `code`; `message` is for logs only. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.some(code => code === value);
}

export function isRefusalCode(value: unknown): value is RefusalCode {
  return REFUSAL_CODES.some(code => code === value);
}

export function isQuotaCode(value: unknown): value is QuotaCode {
  return QUOTA_CODES.some(code => code === value);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

/** True when repeating the same request may succeed. */
export function isTransientError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'offline' || code === 'unavailable' || code === 'internal';
}
