import { AppError } from '../../../core/errors';

// Malformed, unknown and long-expired identifiers. 401 and 403 are excluded:
// they concern the server's credentials, not the purchase.
const INVALID_PURCHASE_STATUSES = [400, 404, 410];

/** Omits the library's own error, whose URL contains the purchase token. */
export function createLookupError(
  methodName: string,
  httpStatus: number | undefined,
): AppError {
  const isInvalid = INVALID_PURCHASE_STATUSES.some(
    status => status === httpStatus,
  );
  return new AppError(
    isInvalid ? 'purchase-invalid' : 'store-unavailable',
    `${methodName} failed with HTTP status ${httpStatus ?? 'none'}`,
  );
}
