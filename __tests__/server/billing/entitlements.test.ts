import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../core/limits';
import { PRO_PRODUCT_ID } from '../../../core/storeListing';
import { createLocalReceipt } from '../../../dev/billing/localReceipt';
import { upgradeToPro } from '../../../dev/clients/ownerActions';
import type { OwnerClient } from '../../../dev/clients/types';
import { recordSubscription } from '../../../functions/src/billing/recordSubscription';
import type { StoreSubscription } from '../../../functions/src/billing/storeVerifiers';
import {
  buildProPlan,
  FREE_PLAN,
  setUpBillingBackend,
} from './support/setUpBillingBackend';

const { backend, readPlan } = setUpBillingBackend();
const expiresAt = Date.now() + 30 * DAY_MS;
let owner: OwnerClient;
let otherOwner: OwnerClient;

beforeEach(async () => {
  owner = await backend.createOwner();
  otherOwner = await backend.createOwner();
});

function buildSubscription(
  overrides: Partial<StoreSubscription> = {},
): StoreSubscription {
  return {
    platform: 'android',
    subscriptionId: randomUUID(),
    replacedSubscriptionId: null,
    productId: PRO_PRODUCT_ID,
    purchaserId: owner.userId,
    state: 'entitled',
    expiresAt,
    ...overrides,
  };
}

function recordLookup(
  subscription: StoreSubscription,
  verifiedAt: number,
  claimantId: string | null = null,
) {
  return recordSubscription(backend.services, subscription, {
    verifiedAt,
    claimantId,
  });
}

test('writes one Entitlement for a receipt that is sent twice', async () => {
  await upgradeToPro(owner, expiresAt);
  await upgradeToPro(owner, expiresAt);

  expect(await backend.listRecords('entitlements', owner)).toMatchObject([
    {
      userId: owner.userId,
      productId: PRO_PRODUCT_ID,
      platform: 'ios',
      expiresAt,
      active: true,
    },
  ]);
});

test('does not move a purchase from an existing account', async () => {
  const receipt = createLocalReceipt({ userId: owner.userId, expiresAt });
  await owner.call('verifyPurchase', receipt);

  await expect(
    otherOwner.call('verifyPurchase', receipt),
  ).rejects.toMatchObject({ code: 'purchase-other-account' });
  expect(await readPlan(owner)).toEqual(buildProPlan(expiresAt));
  expect(await readPlan(otherOwner)).toEqual(FREE_PLAN);
});

test('moves a purchase from a deleted account', async () => {
  const receipt = createLocalReceipt({ userId: owner.userId, expiresAt });
  await owner.call('verifyPurchase', receipt);
  await owner.call('deleteAccount', {});

  await otherOwner.call('verifyPurchase', receipt);

  expect(await readPlan(otherOwner)).toEqual(buildProPlan(expiresAt));
});

test('does not move a restored purchase a second time', async () => {
  const receipt = createLocalReceipt({ userId: randomUUID(), expiresAt });
  await owner.call('verifyPurchase', receipt);

  await expect(
    otherOwner.call('verifyPurchase', receipt),
  ).rejects.toMatchObject({ code: 'purchase-other-account' });
});

test('grants an unassigned purchase to one of two concurrent claimants', async () => {
  const subscription = buildSubscription({ purchaserId: null });
  const claimants = [owner, otherOwner];

  await Promise.all(
    claimants.map(({ userId }) => recordLookup(subscription, 1, userId)),
  );

  const plans = await Promise.all(claimants.map(readPlan));
  expect(plans.map(({ plan }) => plan).sort()).toEqual(['free', 'pro']);
});

test('follows the store when another account pays for the same subscription', async () => {
  const subscription = buildSubscription();
  await recordLookup(subscription, 1);

  await recordLookup({ ...subscription, purchaserId: otherOwner.userId }, 2);

  expect(await readPlan(owner)).toEqual(FREE_PLAN);
  expect(await readPlan(otherOwner)).toEqual(buildProPlan(expiresAt));
});

test('ignores a lookup that began before the stored one', async () => {
  const subscription = buildSubscription();
  await recordLookup({ ...subscription, state: 'ended' }, 2);

  await recordLookup(subscription, 1);

  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test("keeps pro when the other store's subscription ends", async () => {
  await upgradeToPro(owner, expiresAt);

  await recordLookup(buildSubscription({ state: 'ended' }), 1);

  expect(await readPlan(owner)).toEqual(buildProPlan(expiresAt));
});
