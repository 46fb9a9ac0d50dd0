import pLimit from 'p-limit';

const MAX_CONCURRENCY = 16;

/** Processes every item even when some fail, then rejects with the first error. */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(MAX_CONCURRENCY);
  const results = await Promise.allSettled(
    items.map(item => limit(processItem, item)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
