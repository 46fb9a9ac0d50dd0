import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as z from 'zod';
import { AppError } from '../../../../core/errors';
import { APPLICATION_ID } from '../../../../core/storeListing';
import { createLookupError } from '../createLookupError';
import type { StoreSubscription } from '../storeVerifiers';

// The token becomes a URL path segment, so "." and ".." must not pass.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

/** Every other state (on hold, paused, expired) has ended. */
const SUBSCRIPTION_STATES: Record<string, StoreSubscription['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'entitled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'entitled',
  // Renewal is off, but the paid period runs until `expiryTime`.
  SUBSCRIPTION_STATE_CANCELED: 'entitled',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const httpErrorSchema = z.object({ status: z.number() });

async function readResponse<Data>(
  methodName: string,
  request: Promise<{ data: Data }>,
): Promise<Data> {
  try {
    return (await request).data;
  } catch (error) {
    const httpStatus = httpErrorSchema.safeParse(error).data?.status;
    throw createLookupError(methodName, httpStatus);
  }
}

export async function fetchGoogleSubscription(
  { purchases }: androidpublisher_v3.Androidpublisher,
  purchaseToken: string,
): Promise<StoreSubscription> {
  if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
    throw new AppError('purchase-invalid', 'purchaseToken is malformed');
  }
  const target = { packageName: APPLICATION_ID, token: purchaseToken };
  const purchase = await readResponse(
    'subscriptionsv2.get',
    purchases.subscriptionsv2.get(target),
  );
  const lineItem = purchase.lineItems?.[0];
  const productId = lineItem?.productId ?? '';
  // Set when the user resubscribed in the Play Store instead of in the app.
  const resubscription = purchase.outOfAppPurchaseContext;
  const identifiers =
    purchase.externalAccountIdentifiers ??
    resubscription?.expiredExternalAccountIdentifiers;

  async function acknowledgePurchase(): Promise<void> {
    await readResponse(
      'subscriptions.acknowledge',
      purchases.subscriptions.acknowledge({
        ...target,
        subscriptionId: productId,
        requestBody: {},
      }),
    );
  }

  return {
    platform: 'android',
    subscriptionId: purchaseToken,
    replacedSubscriptionId:
      purchase.linkedPurchaseToken ??
      resubscription?.expiredPurchaseToken ??
      null,
    productId,
    purchaserId: identifiers?.obfuscatedExternalAccountId ?? null,
    state: SUBSCRIPTION_STATES[purchase.subscriptionState ?? ''] ?? 'ended',
    expiresAt: lineItem?.expiryTime ? Date.parse(lineItem.expiryTime) : 0,
    acknowledgePurchase:
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
        ? acknowledgePurchase
        : undefined,
  };
}
