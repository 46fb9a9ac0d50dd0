import { HttpsError } from 'firebase-functions/https';
import { reportError } from '../operations/reportError';

/** Passes the ErrorCode to the client in `details`. */
export async function runCallable(
  operation: Promise<unknown>,
): Promise<unknown> {
  try {
    return await operation;
  } catch (error) {
    const code = reportError(error);
    throw new HttpsError(
      code === 'internal' ? 'internal' : 'failed-precondition',
      code,
      code,
    );
  }
}
