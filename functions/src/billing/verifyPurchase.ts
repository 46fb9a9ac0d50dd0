import { AppError } from '../../../core/errors';
import { HOUR_MS } from '../../../core/limits';
import type { OperationResult, ParsedInput } from '../../../core/operations';
import { PRO_PRODUCT_ID } from '../../../core/storeListing';
import type { OwnerCaller } from '../operations/callers';
import { reportError } from '../operations/reportError';
import {
  consumeRateLimit,
  type RateLimit,
} from '../rateLimits/consumeRateLimit';
import type { ApiServices } from '../services';
import { recordSubscription } from './recordSubscription';

// Each verification spends the app's shared quota at the store's API.
const VERIFICATION_LIMIT: RateLimit = {
  name: 'purchase-verifications',
  maxCount: 60,
  windowMs: HOUR_MS,
};

export async function verifyPurchase(
  services: ApiServices,
  { ownerId }: OwnerCaller,
  { platform, receipt }: ParsedInput<'verifyPurchase'>,
): Promise<OperationResult<'verifyPurchase'>> {
  await consumeRateLimit(services, VERIFICATION_LIMIT, {
    key: ownerId,
    ownerId,
  });

  const verifiedAt = services.getCurrentTime();
  const subscription =
    await services.storeVerifiers[platform].verifyReceipt(receipt);
  if (subscription.productId !== PRO_PRODUCT_ID) {
    throw new AppError(
      'purchase-invalid',
      `Unknown productId ${subscription.productId}`,
    );
  }
  if (subscription.state === 'pending') {
    throw new AppError('purchase-pending', 'Subscription state is pending');
  }

  const entitlement = await recordSubscription(services, subscription, {
    verifiedAt,
    claimantId: ownerId,
  });
  if (!entitlement) {
    throw new AppError('unauthenticated', 'ownerId matches no user document');
  }
  if (!entitlement.active) {
    throw new AppError(
      'purchase-expired',
      `Entitlement ${entitlement.id} is inactive`,
    );
  }
  // The plan is already granted. After a failure, the store's notice and the
  // app's next start both repeat the acknowledgement.
  await subscription.acknowledgePurchase?.().catch(reportError);
  if (entitlement.ownerId !== ownerId) {
    throw new AppError(
      'purchase-other-account',
      `Entitlement ${entitlement.id} has another ownerId`,
    );
  }
  return { expiresAt: entitlement.expiresAt };
}
