import * as z from 'zod';
import type { StoreReceipt } from '../../core/operations/billing';

export const localReceiptSchema = z.object({
  userId: z.string(),
  expiresAt: z.number(),
});

/**
 * The input of `verifyPurchase`. A user has one local subscription, so a later
 * receipt for the same `userId` replaces its expiry.
 */
export function createLocalReceipt(
  subscription: z.input<typeof localReceiptSchema>,
): StoreReceipt {
  return { platform: 'ios', receipt: JSON.stringify(subscription) };
}
