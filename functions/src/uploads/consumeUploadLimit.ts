import { HOUR_MS } from '../../../core/limits';
import type { OwnerCaller } from '../operations/callers';
import {
  consumeRateLimit,
  type RateLimit,
} from '../rateLimits/consumeRateLimit';
import type { BaseServices } from '../services';

/** Counts reservations and retries, since either can start a render. */
export const UPLOADS_PER_OWNER: RateLimit = {
  name: 'uploads-per-owner',
  maxCount: 120,
  windowMs: HOUR_MS,
};

export function consumeUploadLimit(
  services: BaseServices,
  { ownerId }: OwnerCaller,
): Promise<void> {
  return consumeRateLimit(services, UPLOADS_PER_OWNER, {
    key: ownerId,
    ownerId,
  });
}
