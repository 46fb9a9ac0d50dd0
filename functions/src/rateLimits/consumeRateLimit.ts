import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { EpochMillis } from '../../../core/records/base';
import { getCollection } from '../database/collections';
import { deriveId } from '../database/ids';
import type { BaseServices } from '../services';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimitSubject {
  /** A record id or a hash; never a raw address. */
  key: string;
  /** Lets account deletion find the counter. Null before sign-in. */
  ownerId: string | null;
}

export interface RateLimitCounter {
  ownerId: string | null;
  count: number;
  expiresAt: EpochMillis;
}

/**
 * A fixed-window counter. It increments and then reads, without a transaction:
 * concurrent callers never block each other and never exceed `maxCount`.
 */
export async function consumeRateLimit(
  { firestore, getCurrentTime }: BaseServices,
  limit: RateLimit,
  subject: RateLimitSubject,
  cost: number = 1,
): Promise<void> {
  const windowIndex = Math.floor(getCurrentTime() / limit.windowMs);
  const reference = getCollection(firestore, 'rateLimits').doc(
    deriveId(limit.name, subject.key, windowIndex),
  );
  await reference.set(
    {
      ownerId: subject.ownerId,
      count: FieldValue.increment(cost),
      expiresAt: (windowIndex + 1) * limit.windowMs,
    },
    { merge: true },
  );
  const count = (await reference.get()).data()?.count ?? 0;
  if (count > limit.maxCount) {
    throw new AppError(
      'rate-limited',
      `Rate limit ${limit.name} exceeded maxCount ${limit.maxCount}`,
    );
  }
}
