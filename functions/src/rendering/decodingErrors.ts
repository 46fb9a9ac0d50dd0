import { AppError } from '../../../core/errors';

/** Decoders report a damaged file with errors of any type. */
export function throwUnreadable(error: unknown): never {
  throw error instanceof AppError
    ? error
    : new AppError('unreadable', `Decoding failed: ${String(error)}`, {
        cause: error,
      });
}
