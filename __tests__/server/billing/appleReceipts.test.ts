import { Environment, Status } from '@apple/app-store-server-library';
import { DAY_MS } from '../../../core/limits';
import { createLocalReceipt } from '../../../dev/billing/localReceipt';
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

const expiredSigner = createAppleSigner({ leafNotAfter: '210101000000Z' });
const developerSigner = createAppleSigner({
  leafOid: '1.2.840.113635.100.6.1.2',
});

const { backend, readPlan } = setUpBillingBackend();
let store: AppStoreServer;
let owner: OwnerClient;

beforeAll(async () => {
  store = await startAppStoreServer([
    expiredSigner.rootCertificate,
    developerSigner.rootCertificate,
  ]);
  backend.services.storeVerifiers.ios = store.verifier;
});
afterAll(() => store.stop());
beforeEach(async () => {
  owner = await backend.createOwner();
});

test.each([Environment.PRODUCTION, Environment.SANDBOX])(
  'grants pro for a %s transaction',
  async environment => {
    const subscription = store.addSubscription(owner.userId, { environment });

    await owner.call('verifyPurchase', store.createReceipt(subscription));

    expect(await readPlan(owner)).toEqual(
      buildProPlan(subscription.transaction.expiresDate),
    );
  },
);

test.each([
  ['an untrusted root', createAppleSigner()],
  ['an expired certificate', expiredSigner],
  ['a certificate that is not for receipts', developerSigner],
])('rejects a transaction signed with %s', async (_name, signer) => {
  const receipt = store.createReceipt(
    store.addSubscription(owner.userId),
    signer.signPayload,
  );

  await expect(owner.call('verifyPurchase', receipt)).rejects.toMatchObject({
    code: 'purchase-invalid',
  });
  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['another product', { productId: 'com.inkpass.app.stickers' }],
  ['the Xcode environment', { environment: Environment.XCODE }],
  ['the LocalTesting environment', { environment: Environment.LOCAL_TESTING }],
])('rejects a transaction of %s', async (_name, overrides) => {
  const receipt = store.createReceipt(
    store.addSubscription(owner.userId, overrides),
  );

  await expect(owner.call('verifyPurchase', receipt)).rejects.toMatchObject({
    code: 'purchase-invalid',
  });
  expect(await readPlan(owner)).toEqual(FREE_PLAN);
});

test('rejects a payload that carries the signature of another', async () => {
  const [header, , signature] = store
    .createReceipt(store.addSubscription(undefined))
    .receipt.split('.');
  const [, payload] = store
    .createReceipt(store.addSubscription(owner.userId))
    .receipt.split('.');
  const receipt = [header, payload, signature].join('.');

  await expect(
    owner.call('verifyPurchase', { platform: 'ios', receipt }),
  ).rejects.toMatchObject({ code: 'purchase-invalid' });
});

test("rejects the local store's receipt", async () => {
  const receipt = createLocalReceipt({
    userId: owner.userId,
    expiresAt: Date.now() + DAY_MS,
  });

  await expect(owner.call('verifyPurchase', receipt)).rejects.toMatchObject({
    code: 'purchase-invalid',
  });
});

test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)(
  'rejects a replayed receipt once the status is %s',
  async statusName => {
    const subscription = store.addSubscription(owner.userId);
    const receipt = store.createReceipt(subscription);
    subscription.status = Status[statusName];

    await expect(owner.call('verifyPurchase', receipt)).rejects.toMatchObject({
      code: 'purchase-expired',
    });
    expect(await readPlan(owner)).toEqual(FREE_PLAN);
  },
);

test("rejects a transaction with another user's appAccountToken, in any letter case", async () => {
  const purchaser = await backend.createOwner();
  const receipt = store.createReceipt(
    store.addSubscription(purchaser.userId.toUpperCase()),
  );

  await expect(owner.call('verifyPurchase', receipt)).rejects.toMatchObject({
    code: 'purchase-other-account',
  });
});

test.each([401, 429, 500])(
  'reports HTTP %i as store-unavailable',
  async httpStatus => {
    const subscription = store.addSubscription(owner.userId);
    subscription.httpStatus = httpStatus;

    await expect(
      owner.call('verifyPurchase', store.createReceipt(subscription)),
    ).rejects.toMatchObject({ code: 'store-unavailable' });
  },
);
