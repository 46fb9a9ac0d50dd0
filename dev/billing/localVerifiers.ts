import { AppError } from '../../core/errors';
import type { StorePlatform } from '../../core/records/accounts';
import { PRO_PRODUCT_ID } from '../../core/storeListing';
import type {
  StoreSubscription,
  StoreVerifier,
  StoreVerifiers,
} from '../../functions/src/billing/storeVerifiers';
import { localReceiptSchema } from './localReceipt';

function parseReceipt(
  platform: StorePlatform,
  receipt: string,
): StoreSubscription {
  const { userId, expiresAt } = localReceiptSchema.parse(JSON.parse(receipt));
  return {
    platform,
    subscriptionId: `local-${userId}`,
    replacedSubscriptionId: null,
    productId: PRO_PRODUCT_ID,
    purchaserId: userId,
    state: 'entitled',
    expiresAt,
  };
}

function createLocalVerifier(platform: StorePlatform): StoreVerifier {
  return {
    verifyReceipt(receipt) {
      try {
        return Promise.resolve(parseReceipt(platform, receipt));
      } catch {
        return Promise.reject(
          new AppError('purchase-invalid', 'receipt is not a local receipt'),
        );
      }
    },
    verifyNotice: () =>
      Promise.reject(
        new AppError('unauthenticated', 'The local store sends no notices'),
      ),
  };
}

export function createLocalVerifiers(): StoreVerifiers {
  return {
    ios: createLocalVerifier('ios'),
    android: createLocalVerifier('android'),
  };
}
