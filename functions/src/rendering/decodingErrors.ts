import { AppError } from '../../../core/errors';

const JPEG_DATA_LOSS_PATTERN = /premature end|bad \w+ code|instead of RST/i;

export function isJpegDataLoss(error: unknown): boolean {
  return JPEG_DATA_LOSS_PATTERN.test(String(error));
}

/** Decoders report a damaged file with errors of any type. */
export function throwUnreadable(error: unknown): never {
  throw error instanceof AppError
    ? error
    : new AppError('unreadable', `Decoding failed: ${String(error)}`, {
        cause: error,
      });
}
