import { FirebaseError } from 'firebase/app';
import { AppError, isErrorCode, type ErrorCode } from '../../../core/errors';

const ERROR_CODE_BY_SDK_CODE: Partial<Record<string, ErrorCode>> = {
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'unauthenticated',
  'functions/deadline-exceeded': 'unavailable',
  // The SDK reports a failed connection as `internal`, without details.
  'functions/internal': 'unavailable',
  'functions/resource-exhausted': 'unavailable',
  'functions/unavailable': 'unavailable',
  unavailable: 'unavailable',
};

export function convertFirebaseError(error: unknown): AppError {
  if (!(error instanceof FirebaseError)) {
    return new AppError('internal', String(error), { cause: error });
  }
  // The functions put their ErrorCode in `details`.
  const code =
    'details' in error && isErrorCode(error.details)
      ? error.details
      : ERROR_CODE_BY_SDK_CODE[error.code];
  return new AppError(code ?? 'internal', error.message, { cause: error });
}

export function throwAppError(error: unknown): never {
  throw convertFirebaseError(error);
}
