import type { StorePlatform } from '../../../core/records/accounts';
import { PRO_PRODUCT_ID } from '../../../core/storeListing';
import type { ApiServices } from '../services';
import { recordSubscription } from './recordSubscription';
import type { StoreNotice } from './storeVerifiers';

export async function applyStoreNotice(
  services: ApiServices,
  platform: StorePlatform,
  notice: StoreNotice,
): Promise<void> {
  const verifiedAt = services.getCurrentTime();
  const subscription =
    await services.storeVerifiers[platform].verifyNotice(notice);
  if (
    subscription?.productId !== PRO_PRODUCT_ID ||
    subscription.state === 'pending'
  ) {
    return;
  }
  const entitlement = await recordSubscription(services, subscription, {
    verifiedAt,
    claimantId: null,
  });
  if (entitlement?.active) {
    await subscription.acknowledgePurchase?.();
  }
}
