import { Platform } from 'react-native';
import { AppError } from '../../core/errors';
import { PRO_PRODUCT_ID } from '../../core/storeListing';
import type {
  Billing,
  BillingPeriod,
  StorePurchase,
} from '../services/billing';
import NativeStoreBilling, {
  type NativePurchase,
} from './specs/NativeStoreBilling';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function throwStoreError(cause: unknown): never {
  throw new AppError('store-unavailable', String(cause), { cause });
}

function parseBillingPeriod(duration: string): BillingPeriod {
  const match = /^P(\d+)([DWMY])$/.exec(duration);
  if (!match) {
    throwStoreError(`Unsupported billingPeriod "${duration}"`);
  }
  return { count: Number(match[1]), unit: PERIOD_UNITS[match[2]] };
}

function getPaidPurchases(purchases: NativePurchase[]): StorePurchase[] {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return purchases
    .filter(purchase => !purchase.isPending)
    .map(({ transactionId, receipt }) => ({
      platform,
      transactionId,
      receipt,
    }));
}

export const storeBilling: Billing = {
  async getOffer() {
    const { displayPrice, billingPeriod } =
      await NativeStoreBilling.getProduct(PRO_PRODUCT_ID).catch(
        throwStoreError,
      );
    return { displayPrice, period: parseBillingPeriod(billingPeriod) };
  },

  async purchaseSubscription(userId) {
    const { resultCode, purchases } = await NativeStoreBilling.purchaseProduct(
      PRO_PRODUCT_ID,
      userId,
    ).catch(throwStoreError);
    if (resultCode !== 'ok') {
      return { status: resultCode };
    }
    // Google Play also answers `ok` for a purchase that awaits payment.
    const purchase = getPaidPurchases(purchases).at(0);
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  },

  async restorePurchases() {
    const { resultCode, purchases } =
      await NativeStoreBilling.restorePurchases().catch(throwStoreError);
    return resultCode === 'cancelled'
      ? { status: 'cancelled' }
      : { status: 'completed', purchases: getPaidPurchases(purchases) };
  },

  listUnfinishedPurchases: () =>
    NativeStoreBilling.getUnfinishedPurchases().then(
      getPaidPurchases,
      throwStoreError,
    ),

  finishPurchase: ({ transactionId }) =>
    NativeStoreBilling.finishTransaction(transactionId).catch(throwStoreError),

  watchPurchases(listener) {
    const subscription = NativeStoreBilling.onPurchasesChanged(listener);
    return () => subscription.remove();
  },
};
