import type { ErrorCode } from '../../../core/errors';

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  'reviewer-unknown': 403,
  'not-author': 403,
  'link-gone': 404,
  'not-found': 404,
  'rate-limited': 429,
  internal: 500,
  unavailable: 503,
};

export function getHttpStatus(code: ErrorCode): number {
  return STATUS_BY_CODE[code] ?? 400;
}
