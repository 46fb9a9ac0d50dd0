import type { StoreReceipt } from '../../core/operations/billing';
import type { Unsubscribe } from './device';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface SubscriptionOffer {
  /** Formatted by the store, in the store account's currency. */
  displayPrice: string;
  period: BillingPeriod;
}

export interface StorePurchase extends StoreReceipt {
  transactionId: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'refused' | 'already-owned' };

export type RestoreResult =
  { status: 'completed'; purchases: StorePurchase[] } | { status: 'cancelled' };

/** The device's app store. Methods reject with the AppError code `store-unavailable`. */
export interface Billing {
  getOffer(): Promise<SubscriptionOffer>;
  /** Stays unsettled for as long as the store's payment sheet is open. */
  purchaseSubscription(userId: string): Promise<PurchaseResult>;
  /** Reads the store account's current entitlements. May prompt for its password. */
  restorePurchases(): Promise<RestoreResult>;
  /** Paid purchases for which `finishPurchase` has not completed. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Call only after the server has recorded the purchase. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when a purchase completes outside `purchaseSubscription`. */
  watchPurchases(listener: () => void): Unsubscribe;
}
