import { getErrorCode, isTransientError } from '../../core/errors';
import type { AppServices } from '../services';
import type { RecordQuery } from '../services/backend';
import type { StorePurchase } from '../services/billing';
import { logError } from '../utils/logError';

type PurchaseServices = Pick<AppServices, 'backend' | 'billing'>;

export type PurchaseOutcome =
  | 'upgraded'
  | 'restored'
  | 'nothing-to-restore'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'unverified';

export const ENTITLEMENTS_QUERY: RecordQuery<'entitlements'> = {
  collection: 'entitlements',
};

function isRetryable(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    isTransientError(error) ||
    code === 'store-unavailable' ||
    code === 'rate-limited'
  );
}

/** A purchase that the server has not recorded stays unfinished, so the store redelivers it. */
async function redeemPurchase(
  { backend, billing }: PurchaseServices,
  purchase: StorePurchase,
): Promise<void> {
  const { platform, receipt } = purchase;
  try {
    await backend.callOperation('verifyPurchase', { platform, receipt });
  } catch (error) {
    // Until an expired transaction is finished, StoreKit returns it in place of a new purchase.
    if (getErrorCode(error) === 'purchase-expired') {
      await billing.finishPurchase(purchase).catch(logError);
    }
    throw error;
  }
  await billing.finishPurchase(purchase).catch(logError);
}

/** Attempts every purchase, and returns one error for each that failed. */
async function redeemPurchases(
  services: PurchaseServices,
  purchases: StorePurchase[],
): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    await redeemPurchase(services, purchase).catch(error => errors.push(error));
  }
  return errors;
}

export async function restorePlan(
  services: PurchaseServices,
): Promise<PurchaseOutcome> {
  const result = await services.billing.restorePurchases();
  if (result.status === 'cancelled') {
    return 'cancelled';
  }
  if (result.purchases.length === 0) {
    return 'nothing-to-restore';
  }
  const errors = await redeemPurchases(services, result.purchases);
  if (errors.length === result.purchases.length) {
    throw errors[0];
  }
  return 'restored';
}

export async function upgradePlan(
  services: PurchaseServices,
  userId: string,
): Promise<PurchaseOutcome> {
  const result = await services.billing.purchaseSubscription(userId);
  if (result.status === 'already-owned') {
    return restorePlan(services);
  }
  if (result.status !== 'purchased') {
    return result.status;
  }
  try {
    await redeemPurchase(services, result.purchase);
    return 'upgraded';
  } catch (error) {
    if (isRetryable(error)) {
      return 'unverified';
    }
    throw error;
  }
}

/** Returns the number of purchases redeemed. Rejects only when a retry may redeem more. */
export async function recoverPurchases(
  services: PurchaseServices,
): Promise<number> {
  const purchases = await services.billing.listUnfinishedPurchases();
  const errors = await redeemPurchases(services, purchases);
  if (errors.some(isRetryable)) {
    throw errors.find(isRetryable);
  }
  return purchases.length - errors.length;
}
