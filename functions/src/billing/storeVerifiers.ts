import type { StorePlatform } from '../../../core/records/accounts';
import type { EpochMillis } from '../../../core/records/base';

/** A subscription as the store reports it at the time of the lookup. */
export interface StoreSubscription {
  platform: StorePlatform;
  /** Apple's `originalTransactionId` or Google's purchase token; stable across renewals. */
  subscriptionId: string;
  /** Google's `linkedPurchaseToken`. */
  replacedSubscriptionId: string | null;
  productId: string;
  /** The user id that the app attached to the purchase. Null when bought outside the app. */
  purchaserId: string | null;
  state: 'entitled' | 'pending' | 'ended';
  /** Includes any billing grace period. */
  expiresAt: EpochMillis;
  /** Present while the store awaits confirmation that the plan was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreNotice {
  body: unknown;
  authorizationHeader: string | undefined;
}

/**
 * A receipt or notice only identifies a subscription. Its state always comes
 * from a new lookup, so replayed and reordered inputs are harmless.
 * Both methods reject with `store-unavailable` when a retry may succeed.
 */
export interface StoreVerifier {
  /** Rejects with `purchase-invalid` unless the store issued `receipt` for this app. */
  verifyReceipt(receipt: string): Promise<StoreSubscription>;
  /** Rejects with `unauthenticated`. Null when the notice concerns no subscription. */
  verifyNotice(notice: StoreNotice): Promise<StoreSubscription | null>;
}

export type StoreVerifiers = Record<StorePlatform, StoreVerifier>;
