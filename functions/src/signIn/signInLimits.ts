import { DAY_MS, HOUR_MS } from '../../../core/limits';
import type { RateLimit } from '../rateLimits/consumeRateLimit';

export const SENDS_PER_ADDRESS: RateLimit = {
  name: 'sign-in-sends-per-address',
  maxCount: 6,
  windowMs: HOUR_MS,
};

/** High, because offices and mobile carriers put many users behind one IP address. */
export const SENDS_PER_CALLER: RateLimit = {
  name: 'sign-in-sends-per-caller',
  maxCount: 200,
  windowMs: HOUR_MS,
};

export const FAILURES_PER_ADDRESS: RateLimit = {
  name: 'sign-in-failures-per-address',
  maxCount: 20,
  windowMs: DAY_MS,
};
