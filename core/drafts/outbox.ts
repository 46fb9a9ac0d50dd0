import type { ErrorCode } from '../errors';
import type { OperationInput } from '../operations';
import type { EpochMillis } from '../records/base';

/** A comment that was submitted but whose stored record has not arrived. Serializable as JSON. */
export interface OutboxEntry {
  /** Sent unchanged on every attempt; the server deduplicates by its `clientId`. */
  input: OperationInput<'addComment'>;
  createdAt: EpochMillis;
  status: 'sending' | 'sent' | 'failed';
  /** Set when `status` is `failed`. */
  errorCode: ErrorCode | null;
}

export type Outbox = readonly OutboxEntry[];

export type OutboxAction =
  /** The first attempt or a retry. */
  | { type: 'send'; input: OutboxEntry['input']; now: EpochMillis }
  | { type: 'succeed'; clientId: string }
  | { type: 'fail'; clientId: string; errorCode: ErrorCode }
  /** The user discarded the entries, or their stored records arrived. */
  | { type: 'remove'; clientIds: readonly string[] };

function setStatus(
  outbox: Outbox,
  clientId: string,
  status: OutboxEntry['status'],
  errorCode: ErrorCode | null = null,
): Outbox {
  return outbox.map(entry =>
    entry.input.clientId === clientId ? { ...entry, status, errorCode } : entry,
  );
}

export function reduceOutbox(outbox: Outbox, action: OutboxAction): Outbox {
  switch (action.type) {
    case 'send': {
      const { input, now } = action;
      if (outbox.some(entry => entry.input.clientId === input.clientId)) {
        return setStatus(outbox, input.clientId, 'sending');
      }
      return [
        ...outbox,
        { input, createdAt: now, status: 'sending', errorCode: null },
      ];
    }
    case 'succeed':
      return setStatus(outbox, action.clientId, 'sent');
    case 'fail':
      return setStatus(outbox, action.clientId, 'failed', action.errorCode);
    case 'remove':
      return outbox.filter(
        entry => !action.clientIds.includes(entry.input.clientId),
      );
  }
}

/** After a reload no request is in flight, so interrupted entries become retryable. */
export function restoreOutbox(storedOutbox: Outbox): Outbox {
  return storedOutbox
    .filter(entry => entry.status !== 'sent')
    .map(entry => ({
      ...entry,
      status: 'failed',
      errorCode: entry.errorCode ?? 'unavailable',
    }));
}

/** False when the server would refuse the same input again. */
export function canRetry({ status, errorCode }: OutboxEntry): boolean {
  return (
    status === 'failed' &&
    errorCode !== 'version-superseded' &&
    errorCode !== 'thread-deleted'
  );
}
