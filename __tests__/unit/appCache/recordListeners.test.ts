import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { AppError } from '../../../core/errors';
import {
  createRecordListeners,
  FIRST_RESULT_TIMEOUT_MS,
  getRecordsKey,
} from '../../../src/cache/recordListeners';
import { createInMemoryDatabase } from '../../app/support/inMemoryDatabase';
import { buildFile, createTestId } from '../../app/support/records';

const QUERY = { collection: 'files', limit: 2 } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeFiles(fileCount: number) {
  const database = createInMemoryDatabase();
  database.putRecords({
    files: Array.from({ length: fileCount }, (_, index) =>
      buildFile({ id: createTestId(index) }),
    ),
  });
  const queryClient = new QueryClient();
  const listeners = createRecordListeners(database, queryClient);
  const observer = new QueryObserver(queryClient, {
    queryKey: getRecordsKey(QUERY),
    queryFn: ({ signal }) => listeners.startListener(QUERY, signal),
    retry: false,
  });
  return {
    database,
    listeners,
    observer,
    unsubscribe: observer.subscribe(() => {}),
  };
}

function deliverResults() {
  return jest.advanceTimersByTimeAsync(10);
}

test('stops the listener with its last observer', async () => {
  const { database, unsubscribe } = observeFiles(1);
  await deliverResults();

  unsubscribe();

  expect(database.getListenerCount()).toBe(0);
});

test('overlapping reloads leave exactly one listener', async () => {
  const { database, observer } = observeFiles(1);
  await deliverResults();

  void observer.refetch();
  void observer.refetch();
  await deliverResults();

  expect(database.getListenerCount()).toBe(1);
});

test('extends the limit until the result is complete', async () => {
  const { listeners, observer } = observeFiles(3);
  await deliverResults();

  expect(listeners.extendLimit(QUERY)).toBe(true);
  void observer.refetch();
  await deliverResults();

  expect(observer.getCurrentResult().data).toHaveLength(3);
  expect(listeners.extendLimit(QUERY)).toBe(false);
});

test('times out on an unreachable server, and recovers when it answers', async () => {
  const { database, observer } = observeFiles(1);
  database.setConnected(false);
  await jest.advanceTimersByTimeAsync(FIRST_RESULT_TIMEOUT_MS);
  expect(observer.getCurrentResult().error).toMatchObject({
    code: 'unavailable',
  });

  database.setConnected(true);
  await deliverResults();

  expect(observer.getCurrentResult().status).toBe('success');
});

test('keeps the last records when a running listener fails', async () => {
  const { database, observer } = observeFiles(1);
  await deliverResults();

  database.setReadError('files', new AppError('internal', 'Read failed'));
  await deliverResults();

  expect(observer.getCurrentResult()).toMatchObject({
    status: 'error',
    data: [{ name: 'Coffee box' }],
  });
});
