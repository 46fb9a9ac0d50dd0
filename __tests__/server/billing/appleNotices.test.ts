import { Status } from '@apple/app-store-server-library';
import { DAY_MS } from '../../../core/limits';
import type { OwnerClient } from '../../../dev/clients/types';
import { createAppleSigner } from './support/appleSigner';
import {
  startAppStoreServer,
  type AppStoreServer,
} from './support/appStoreServer';
import {
  buildProPlan,
  FREE_PLAN,
  setUpBillingBackend,
} from './support/setUpBillingBackend';

const { backend, readPlan, postNotice } = setUpBillingBackend();
let store: AppStoreServer;
let owner: OwnerClient;

beforeAll(async () => {
  store = await startAppStoreServer();
  backend.services.storeVerifiers.ios = store.verifier;
});
afterAll(() => store.stop());
beforeEach(async () => {
  owner = await backend.createOwner();
});

async function purchaseSubscription() {
  const subscription = store.addSubscription(owner.userId);
  await owner.call('verifyPurchase', store.createReceipt(subscription));
  return subscription;
}

test('grants pro when the app never sent the receipt', async () => {
  const subscription = store.addSubscription(owner.userId);

  expect(
    await postNotice('/apple', store.createNotice('SUBSCRIBED', subscription)),
  ).toBe(200);
  expect(await readPlan(owner)).toEqual(
    buildProPlan(subscription.transaction.expiresDate),
  );
});

test('applies a repeated renewal once', async () => {
  const subscription = await purchaseSubscription();
  subscription.transaction.expiresDate = Date.now() + 60 * DAY_MS;
  const notice = store.createNotice('DID_RENEW', subscription);

  await postNotice('/apple', notice);
  await postNotice('/apple', notice);

  expect(await readPlan(owner)).toEqual(
    buildProPlan(subscription.transaction.expiresDate),
  );
  expect(await backend.listRecords('entitlements', owner)).toHaveLength(1);
});

test('keeps pro until the grace period ends', async () => {
  const subscription = await purchaseSubscription();
  subscription.status = Status.BILLING_GRACE_PERIOD;
  subscription.transaction.expiresDate = Date.now() - DAY_MS;
  subscription.gracePeriodExpiresDate = Date.now() + 15 * DAY_MS;

  await postNotice(
    '/apple',
    store.createNotice('DID_FAIL_TO_RENEW', subscription),
  );

  expect(await readPlan(owner)).toEqual(
    buildProPlan(subscription.gracePeriodExpiresDate),
  );
});

test.each([
  ['REFUND', Status.REVOKED],
  ['EXPIRED', Status.EXPIRED],
])('ends pro on %s', async (notificationType, status) => {
  const subscription = await purchaseSubscription();
  subscription.status = status;

  await postNotice(
    '/apple',
    store.createNotice(notificationType, subscription),
  );

  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test('ignores a renewal that arrives after its refund', async () => {
  const subscription = await purchaseSubscription();
  const renewalNotice = store.createNotice('DID_RENEW', subscription);
  subscription.status = Status.REVOKED;
  await postNotice('/apple', store.createNotice('REFUND', subscription));

  expect(await postNotice('/apple', renewalNotice)).toBe(200);
  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test('rejects a forged notice', async () => {
  const notice = store.createNotice(
    'SUBSCRIBED',
    store.addSubscription(owner.userId),
    createAppleSigner().signPayload,
  );

  expect(await postNotice('/apple', notice)).toBe(401);
  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test('rejects a body without signedPayload', async () => {
  expect(await postNotice('/apple', {})).toBe(401);
});

test('accepts a notice that has no transaction', async () => {
  expect(await postNotice('/apple', store.createNotice('TEST'))).toBe(200);
});

test('requests redelivery when the lookup fails', async () => {
  const subscription = store.addSubscription(owner.userId);
  subscription.httpStatus = 500;

  expect(
    await postNotice('/apple', store.createNotice('SUBSCRIBED', subscription)),
  ).toBe(503);
});

test('writes nothing for a deleted account', async () => {
  const subscription = store.addSubscription(owner.userId);
  await owner.call('deleteAccount', {});

  expect(
    await postNotice('/apple', store.createNotice('DID_RENEW', subscription)),
  ).toBe(200);
  expect(await backend.listRecords('users', owner)).toEqual([]);
  expect(await backend.listRecords('entitlements', owner)).toEqual([]);
});
