import { AppError, isErrorCode } from '../../../core/errors';
import type { TaskRunner } from './tasks';

/** Calls the `runTask` function of the rendering codebase. */
export function createRemoteTaskRunner(
  url: string,
  secret: string,
): TaskRunner {
  return async (name, input) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Task-Secret': secret },
      body: JSON.stringify({ name, input }),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new AppError(
        isErrorCode(body) ? body : 'unavailable',
        `Task ${name} returned HTTP ${response.status}`,
      );
    }
  };
}
