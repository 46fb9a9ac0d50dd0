import { MINUTE_MS } from '../../../core/limits';
import { hashSecret } from '../database/ids';
import type { Caller } from '../operations/callers';
import { consumeRateLimit } from '../rateLimits/consumeRateLimit';
import type { BaseServices } from '../services';

/** Writes per minute. Each kind has its own counters, so comments cannot block a decision. */
export const WRITE_LIMITS = {
  comment: { perAuthor: 60, perLink: 900 },
  decision: { perAuthor: 10, perLink: 120 },
  name: { perAuthor: 10, perLink: 120 },
  view: { perAuthor: 120, perLink: 1800 },
};

export async function consumeWriteLimit(
  services: BaseServices,
  caller: Caller,
  kind: keyof typeof WRITE_LIMITS,
): Promise<void> {
  const { perAuthor, perLink } = WRITE_LIMITS[kind];
  const consumeCounter = (key: string, maxCount: number): Promise<void> =>
    consumeRateLimit(
      services,
      { name: `${kind}-writes`, maxCount, windowMs: MINUTE_MS },
      { key, ownerId: caller.ownerId },
    );

  if (caller.type === 'owner') {
    return consumeCounter(caller.ownerId, perAuthor);
  }
  // In this order, one reviewer's rejected requests do not drain the link's counter.
  await consumeCounter(`${caller.fileId}:${caller.cookieId}`, perAuthor);
  await consumeCounter(hashSecret(caller.shareToken), perLink);
}
