import { HOUR_MS } from '../../../core/limits';
import { hashSecret } from '../database/ids';
import type { Caller } from '../operations/callers';
import {
  consumeRateLimit,
  type RateLimit,
} from '../rateLimits/consumeRateLimit';
import type { BaseServices } from '../services';

/** One unit is a tile, a crop, a compared page or an exported page. */
export const RENDER_BUDGET: RateLimit = {
  name: 'render-budget',
  maxCount: 5000,
  windowMs: HOUR_MS,
};

/** Charge only for work that is not stored yet. Each link and each owner has its own budget. */
export function consumeRenderBudget(
  services: BaseServices,
  caller: Caller,
  unitCount: number,
): Promise<void> {
  const key =
    caller.type === 'owner' ? caller.ownerId : hashSecret(caller.shareToken);
  return consumeRateLimit(
    services,
    RENDER_BUDGET,
    { key, ownerId: caller.ownerId },
    unitCount,
  );
}
