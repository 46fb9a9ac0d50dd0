import * as z from 'zod';
import type { EpochMillis } from '../records/base';

// An App Store transaction with its three certificates is about 6 KB.
const MAX_RECEIPT_LENGTH = 32_768;

const storeReceiptSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** A signed App Store transaction, or a Google Play purchase token. */
  receipt: z
    .string()
    .min(1, 'purchase-invalid')
    .max(MAX_RECEIPT_LENGTH, 'purchase-invalid'),
});

export type StoreReceipt = z.input<typeof storeReceiptSchema>;

export const billingSchemas = {
  verifyPurchase: storeReceiptSchema,
};

export interface BillingResults {
  verifyPurchase: { expiresAt: EpochMillis };
}
