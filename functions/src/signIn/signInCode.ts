import { createHmac } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { EpochMillis } from '../../../core/records/base';
import { getCollection } from '../database/collections';
import type { RateLimit } from '../rateLimits/consumeRateLimit';
import type { ApiConfig, ApiServices } from '../services';
import { FAILURES_PER_ADDRESS } from './signInLimits';

export type WindowCounter = {
  count: number;
  resetsAt: EpochMillis;
};

/** One per email address: its newest code, and counters that span resends. */
export interface SignInCode {
  /** Null once the code has been used. */
  codeHash: string | null;
  codeExpiresAt: EpochMillis;
  /** Incorrect attempts at this code. */
  attemptCount: number;
  sends: WindowCounter;
  failures: WindowCounter;
  expiresAt: EpochMillis;
}

/** Keyed, because codes and addresses can be enumerated. */
export function computeKeyedHash(
  config: ApiConfig,
  ...parts: string[]
): string {
  return createHmac('sha256', config.hashingSecret)
    .update(JSON.stringify(parts))
    .digest('hex');
}

export function getSignInCodeReference(
  { firestore, config }: ApiServices,
  email: string,
): DocumentReference<SignInCode, SignInCode> {
  return getCollection(firestore, 'signInCodes').doc(
    computeKeyedHash(config, email),
  );
}

/** Starts a new window when `counter` is missing or has expired. */
export function getCurrentCounter(
  counter: WindowCounter | undefined,
  limit: RateLimit,
  now: EpochMillis,
): WindowCounter {
  return counter && counter.resetsAt > now
    ? counter
    : { count: 0, resetsAt: now + limit.windowMs };
}

export function assertNotLocked(failures: WindowCounter): void {
  if (failures.count >= FAILURES_PER_ADDRESS.maxCount) {
    throw new AppError(
      'sign-in-locked',
      `failures.count reached ${FAILURES_PER_ADDRESS.maxCount}`,
    );
  }
}
