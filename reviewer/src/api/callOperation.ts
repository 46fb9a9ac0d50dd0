import { AppError, isErrorCode } from '../../../core/errors';
import { MINUTE_MS, SECOND_MS } from '../../../core/limits';
import type {
  OperationInput,
  OperationResult,
  ReviewerOperationName,
} from '../../../core/operations';
import { bootstrap } from './bootstrap';

const OPERATIONS_PATH = `${bootstrap.basePath}/r/${bootstrap.shareToken}/operations`;

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
/** For operations that may render: tiles, comparisons and exports. */
export const RENDER_TIMEOUT_MS = 5 * MINUTE_MS;

/** Rejects with an AppError. */
export async function callOperation<Name extends ReviewerOperationName>(
  name: Name,
  input: OperationInput<Name>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<OperationResult<Name>> {
  const response = await fetch(OPERATIONS_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ name, input }),
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((cause: unknown) => {
    const code = navigator.onLine ? 'unavailable' : 'offline';
    throw new AppError(code, `${name} received no response`, { cause });
  });

  // An error from a gateway has no JSON body.
  const { result, code } = (await response.json().catch(() => ({}))) as {
    result?: OperationResult<Name>;
    code?: unknown;
  };
  if (result === undefined) {
    throw new AppError(
      isErrorCode(code) ? code : 'unavailable',
      `${name} failed with status ${response.status}`,
    );
  }
  return result;
}
