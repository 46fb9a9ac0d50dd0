import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { recordIdSchema } from '../../../core/operations/fields';
import type {
  Entitlement,
  StorePlatform,
} from '../../../core/records/accounts';
import type { EpochMillis } from '../../../core/records/base';
import { getCollection } from '../database/collections';
import { deriveId } from '../database/ids';
import type { BaseServices } from '../services';
import type { StoreSubscription } from './storeVerifiers';
import { readBillingAccount, writeUserPlan } from './userPlan';

interface Verification {
  /** When the store lookup began. */
  verifiedAt: EpochMillis;
  /** The user who presented the receipt; null for a store notice. */
  claimantId: string | null;
}

/** One document per subscription, so a purchase cannot have two owners. */
function getEntitlementReference(
  firestore: Firestore,
  platform: StorePlatform,
  subscriptionId: string,
): DocumentReference<Entitlement, Entitlement> {
  return getCollection(firestore, 'entitlements').doc(
    deriveId('entitlement', platform, subscriptionId),
  );
}

function isUserId(value: unknown): value is string {
  return recordIdSchema.safeParse(value).success;
}

/** Returns the stored entitlement, or null when no existing user has a claim to it. */
export function recordSubscription(
  { firestore, getCurrentTime }: BaseServices,
  subscription: StoreSubscription,
  { verifiedAt, claimantId }: Verification,
): Promise<Entitlement | null> {
  const { platform, subscriptionId, replacedSubscriptionId } = subscription;
  const reference = getEntitlementReference(
    firestore,
    platform,
    subscriptionId,
  );
  const replacedReference = replacedSubscriptionId
    ? getEntitlementReference(firestore, platform, replacedSubscriptionId)
    : undefined;

  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (stored && (stored.replacedById || stored.verifiedAt > verifiedAt)) {
      return stored;
    }
    const replaced =
      replacedReference && (await transaction.get(replacedReference)).data();

    // In order of precedence: the claimant wins only when the others are deleted.
    const candidateIds = [
      subscription.purchaserId,
      stored?.ownerId,
      replaced?.ownerId,
      claimantId,
    ].filter(isUserId);
    const candidates = await Promise.all(
      [...new Set(candidateIds)].map(userId =>
        readBillingAccount(firestore, transaction, userId),
      ),
    );
    const accounts = candidates.filter(account => account !== null);
    if (accounts.length === 0) {
      return null;
    }

    const now = getCurrentTime();
    const entitlement: Entitlement = {
      id: reference.id,
      ownerId: accounts[0].userId,
      userId: accounts[0].userId,
      productId: subscription.productId,
      platform,
      expiresAt: subscription.expiresAt,
      active: subscription.state === 'entitled' && subscription.expiresAt > now,
      verifiedAt,
      replacedById: null,
    };
    transaction.set(reference, entitlement);
    if (replaced) {
      transaction.update(replacedReference, {
        active: false,
        replacedById: entitlement.id,
      });
    }
    for (const { userId, entitlements: previous } of accounts) {
      const entitlements = previous.filter(
        ({ id }) => id !== entitlement.id && id !== replaced?.id,
      );
      if (userId === entitlement.ownerId) {
        entitlements.push(entitlement);
      }
      writeUserPlan(firestore, transaction, { userId, entitlements }, now);
    }
    return entitlement;
  });
}
