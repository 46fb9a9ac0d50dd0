import { DAY_MS } from '../../../core/limits';
import { APPLICATION_ID } from '../../../core/storeListing';
import type { OwnerClient } from '../../../dev/clients/types';
import {
  createRsaKeys,
  startGooglePlayServer,
  type GooglePlayServer,
} from './support/googlePlayServer';
import {
  buildProPlan,
  FREE_PLAN,
  setUpBillingBackend,
} from './support/setUpBillingBackend';

const { backend, readPlan, postNotice } = setUpBillingBackend();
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

function pushNotification(
  notification: object,
  idToken = store.createIdToken(),
) {
  const data = btoa(
    JSON.stringify({ packageName: APPLICATION_ID, ...notification }),
  );
  return postNotice('/google', { message: { data } }, idToken);
}

function pushSubscriptionChange(
  { token }: { token: string },
  idToken?: string,
) {
  return pushNotification(
    { subscriptionNotification: { purchaseToken: token } },
    idToken,
  );
}

test('grants and acknowledges a purchase that the app never sent', async () => {
  const subscription = store.addSubscription(owner.userId);

  expect(await pushSubscriptionChange(subscription)).toBe(200);
  expect(await readPlan(owner)).toEqual(buildProPlan(subscription.expiresAt));
  expect(subscription.isAcknowledged).toBe(true);
});

test('extends the plan on renewal', async () => {
  const subscription = store.addSubscription(owner.userId);
  await pushSubscriptionChange(subscription);
  subscription.expiresAt += 30 * DAY_MS;

  await pushSubscriptionChange(subscription);

  expect(await readPlan(owner)).toEqual(buildProPlan(subscription.expiresAt));
});

test('ends the plan when the purchase is voided', async () => {
  const subscription = store.addSubscription(owner.userId);
  await owner.call('verifyPurchase', store.createReceipt(subscription));
  subscription.purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

  await pushNotification({
    voidedPurchaseNotification: { purchaseToken: subscription.token },
  });

  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test('assigns a Play Store resubscription to the previous subscriber', async () => {
  const subscription = store.addSubscription(undefined, {
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: {
        obfuscatedExternalAccountId: owner.userId,
      },
    },
  });

  await pushSubscriptionChange(subscription);

  expect(await readPlan(owner)).toEqual(buildProPlan(subscription.expiresAt));
});

test.each([
  ['no ID token', () => ''],
  [
    'another signing key',
    () => store.createIdToken({}, createRsaKeys().privateKey),
  ],
  ['another audience', () => store.createIdToken({ aud: 'other' })],
  [
    'another service account',
    () => store.createIdToken({ email: 'other@example.com' }),
  ],
  ['an unverified email', () => store.createIdToken({ email_verified: false })],
  ['an expired ID token', () => store.createIdToken({ iat: 1_600_000_000 })],
])('rejects a push with %s', async (_name, createIdToken) => {
  const subscription = store.addSubscription(owner.userId);

  expect(await pushSubscriptionChange(subscription, createIdToken())).toBe(401);
  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test('accepts a test notification', async () => {
  expect(await pushNotification({ testNotification: { version: '1.0' } })).toBe(
    200,
  );
});

test('does not request redelivery for a token that no longer resolves', async () => {
  const subscription = store.addSubscription(owner.userId);
  subscription.lookupHttpStatus = 410;

  expect(await pushSubscriptionChange(subscription)).toBe(200);
});

test('requests redelivery when the acknowledgement fails', async () => {
  const subscription = store.addSubscription(owner.userId);
  subscription.acknowledgeHttpStatus = 500;

  expect(await pushSubscriptionChange(subscription)).toBe(503);
});
