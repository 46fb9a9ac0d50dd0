import { error as logError, info as logInfo } from 'firebase-functions/logger';
import { AppError, type ErrorCode } from '../../../core/errors';

/** Logs the error and returns the only part of it that a client may receive. */
export function reportError(error: unknown): ErrorCode {
  if (error instanceof AppError) {
    logInfo('Operation rejected', { code: error.code, reason: error.message });
    return error.code;
  }
  logError('Operation failed', error);
  return 'internal';
}
