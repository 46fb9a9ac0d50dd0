import { AppError } from '../../../core/errors';
import { createLocalBilling } from '../../../dev/billing/localBilling';
import {
  recoverPurchases,
  restorePlan,
  upgradePlan,
} from '../../../src/api/purchases';
import { createInMemoryBackend } from '../support/inMemoryBackend';
import { createKeyValueStorage } from '../support/inMemoryDevice';
import { OWNER_ID } from '../support/records';

function createServices() {
  const backend = createInMemoryBackend(OWNER_ID);
  const billing = createLocalBilling(createKeyValueStorage());
  return {
    backend,
    billing,
    verifyPurchase: backend.handleOperation('verifyPurchase'),
  };
}

function buildPurchase(transactionId: string) {
  return { platform: 'ios', transactionId, receipt: transactionId } as const;
}

test('finishes a purchase that the server granted', async () => {
  const services = createServices();

  expect(await upgradePlan(services, OWNER_ID)).toBe('upgraded');
  expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
});

test.each(['offline', 'store-unavailable', 'rate-limited'] as const)(
  'leaves a purchase unfinished after %s',
  async code => {
    const services = createServices();
    services.backend.failOperation('verifyPurchase', code);

    expect(await upgradePlan(services, OWNER_ID)).toBe('unverified');
    expect(await services.billing.listUnfinishedPurchases()).toHaveLength(1);
  },
);

test.each(['purchase-invalid', 'purchase-other-account'] as const)(
  'leaves a purchase unfinished after %s',
  async code => {
    const services = createServices();
    services.backend.failOperation('verifyPurchase', code);

    await expect(upgradePlan(services, OWNER_ID)).rejects.toMatchObject({
      code,
    });
    expect(await services.billing.listUnfinishedPurchases()).toHaveLength(1);
  },
);

test('finishes an expired purchase, which would block a new one', async () => {
  const services = createServices();
  await services.billing.purchaseSubscription(OWNER_ID);
  services.backend.failOperation('verifyPurchase', 'purchase-expired');

  expect(await recoverPurchases(services)).toBe(0);
  expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
});

test('restores a subscription that the store account already owns', async () => {
  const services = createServices();
  await services.billing.purchaseSubscription(OWNER_ID);
  services.billing.purchaseSubscription = async () => ({
    status: 'already-owned',
  });

  expect(await upgradePlan(services, OWNER_ID)).toBe('restored');
});

test('restores a valid purchase that follows an invalid one', async () => {
  const services = createServices();
  const purchases = [buildPurchase('1'), buildPurchase('2')];
  services.billing.restorePurchases = async () => ({
    status: 'completed',
    purchases,
  });
  services.verifyPurchase.mockRejectedValueOnce(
    new AppError('purchase-invalid', 'First receipt'),
  );

  expect(await restorePlan(services)).toBe('restored');
});

test('recovery rejects after a transient failure, so that it is retried', async () => {
  const services = createServices();
  await services.billing.purchaseSubscription(OWNER_ID);
  services.backend.failOperation('verifyPurchase', 'unavailable');

  await expect(recoverPurchases(services)).rejects.toMatchObject({
    code: 'unavailable',
  });
});
