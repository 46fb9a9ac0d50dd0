import { DAY_MS } from '../../../core/limits';
import { createLocalReceipt } from '../../../dev/billing/localReceipt';
import type { OwnerClient } from '../../../dev/clients/types';
import {
  startGooglePlayServer,
  type GooglePlayServer,
} from './support/googlePlayServer';
import {
  buildProPlan,
  FREE_PLAN,
  setUpBillingBackend,
} from './support/setUpBillingBackend';

const { backend, readPlan } = setUpBillingBackend();
let store: GooglePlayServer;
let owner: OwnerClient;

beforeAll(async () => {
  store = await startGooglePlayServer();
  backend.services.storeVerifiers.android = store.verifier;
});
afterAll(() => store.stop());
beforeEach(async () => {
  owner = await backend.createOwner();
});

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'grants pro and acknowledges an unexpired %s subscription',
  async state => {
    const subscription = store.addSubscription(owner.userId, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    await owner.call('verifyPurchase', store.createReceipt(subscription));

    expect(await readPlan(owner)).toEqual(buildProPlan(subscription.expiresAt));
    expect(subscription.isAcknowledged).toBe(true);
  },
);

test.each([
  ['PENDING', 'purchase-pending'],
  ['ON_HOLD', 'purchase-expired'],
  ['PAUSED', 'purchase-expired'],
  ['EXPIRED', 'purchase-expired'],
  ['PENDING_PURCHASE_CANCELED', 'purchase-expired'],
])('rejects a %s subscription with %s, unacknowledged', async (state, code) => {
  const subscription = store.addSubscription(owner.userId, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  });

  await expect(
    owner.call('verifyPurchase', store.createReceipt(subscription)),
  ).rejects.toMatchObject({ code });
  expect(await readPlan(owner)).toEqual(FREE_PLAN);
  expect(subscription.isAcknowledged).toBe(false);
});

test('rejects a CANCELED subscription past its expiryTime', async () => {
  const subscription = store.addSubscription(owner.userId, {
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
  });
  subscription.expiresAt = Date.now() - 1;

  await expect(
    owner.call('verifyPurchase', store.createReceipt(subscription)),
  ).rejects.toMatchObject({ code: 'purchase-expired' });
});

test.each([
  ['a token that was not issued for this app', 'unknown.token'],
  ['a relative path', '..'],
  [
    "the local store's receipt",
    createLocalReceipt({ userId: 'user', expiresAt: Date.now() + DAY_MS })
      .receipt,
  ],
])('rejects %s', async (_name, token) => {
  await expect(
    owner.call('verifyPurchase', store.createReceipt({ token })),
  ).rejects.toMatchObject({ code: 'purchase-invalid' });
  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test("rejects another user's token", async () => {
  const purchaser = await backend.createOwner();
  const subscription = store.addSubscription(purchaser.userId);

  await expect(
    owner.call('verifyPurchase', store.createReceipt(subscription)),
  ).rejects.toMatchObject({ code: 'purchase-other-account' });
});

test('reports a failed lookup without quoting the token', async () => {
  const subscription = store.addSubscription(owner.userId);
  subscription.lookupHttpStatus = 503;

  await expect(
    owner.call('verifyPurchase', store.createReceipt(subscription)),
  ).rejects.toMatchObject({
    code: 'store-unavailable',
    message: expect.not.stringContaining(subscription.token),
  });
});

test('repeats a failed acknowledgement on the next verification', async () => {
  const subscription = store.addSubscription(owner.userId);
  subscription.acknowledgeHttpStatus = 503;
  await owner.call('verifyPurchase', store.createReceipt(subscription));
  subscription.acknowledgeHttpStatus = 204;

  await owner.call('verifyPurchase', store.createReceipt(subscription));

  expect(subscription.isAcknowledged).toBe(true);
});

test('rejects a token once linkedPurchaseToken has replaced it', async () => {
  const original = store.addSubscription(owner.userId);
  const replacement = store.addSubscription(owner.userId, {
    linkedPurchaseToken: original.token,
  });
  await owner.call('verifyPurchase', store.createReceipt(original));
  await owner.call('verifyPurchase', store.createReceipt(replacement));

  await expect(
    owner.call('verifyPurchase', store.createReceipt(original)),
  ).rejects.toMatchObject({ code: 'purchase-expired' });
  expect(await readPlan(owner)).toEqual(buildProPlan(replacement.expiresAt));
});
