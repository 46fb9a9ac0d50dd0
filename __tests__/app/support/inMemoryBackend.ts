import { AppError } from '../../../core/errors';
import {
  operationSchemas,
  type OperationName,
  type OperationResult,
  type ParsedInput,
} from '../../../core/operations';
import { getValidationErrorCode } from '../../../core/operations/fields';
import type { Backend } from '../../../src/services/backend';
import { createInMemoryDatabase } from './inMemoryDatabase';
import { OWNER_ID } from './records';

export type InMemoryBackend = ReturnType<typeof createInMemoryBackend>;

/** Validates operations with the production schemas; each test supplies their effects. */
export function createInMemoryBackend(initialUserId: string | null) {
  const database = createInMemoryDatabase();
  const sessionListeners = new Set<(userId: string | null) => void>();
  const handlers = new Map<string, jest.Mock>();
  let currentUserId = initialUserId;

  function setUserId(userId: string | null) {
    currentUserId = userId;
    sessionListeners.forEach(listener => listener(userId));
  }

  const backend: Backend = {
    watchRecords: database.watchRecords,
    watchUserId(listener) {
      sessionListeners.add(listener);
      listener(currentUserId);
      return () => sessionListeners.delete(listener);
    },
    restartConnection: jest.fn().mockResolvedValue(undefined),
    signInWithToken: async () => setUserId(OWNER_ID),
    signOut: async () => setUserId(null),
    updatePreferences: async preferences =>
      database.updateRecord('users', OWNER_ID, preferences),
    async callOperation(name, input) {
      const handler = handlers.get(name);
      const parsed = operationSchemas[name].safeParse(input);
      if (!parsed.success) {
        throw new AppError(
          getValidationErrorCode(parsed.error),
          parsed.error.message,
        );
      }
      if (!handler) {
        throw new AppError('not-found', `The test has no handler for ${name}`);
      }
      return handler(parsed.data);
    },
  };

  return {
    ...database,
    ...backend,
    /** Returns a Jest mock that records the operation's parsed inputs. */
    handleOperation<Name extends OperationName>(
      name: Name,
      handler: (
        input: ParsedInput<Name>,
      ) =>
        | OperationResult<Name>
        | Promise<OperationResult<Name>>
        | void = () => {},
    ) {
      const handlerMock = jest.fn(input => handler(input) ?? null);
      handlers.set(name, handlerMock);
      return handlerMock;
    },
    failOperation(name: OperationName, code: AppError['code']) {
      handlers.set(
        name,
        jest
          .fn()
          .mockRejectedValue(new AppError(code, `${name} failed in the test`)),
      );
    },
  };
}
