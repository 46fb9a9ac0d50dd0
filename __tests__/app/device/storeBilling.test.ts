import { nativeBilling } from './support/nativeModules';
import { Platform } from 'react-native';
import { PRO_PRODUCT_ID } from '../../../core/storeListing';
import { storeBilling } from '../../../src/device/storeBilling';

const PAID = { transactionId: '1', receipt: 'paid', isPending: false };
const UNPAID = { transactionId: '2', receipt: 'unpaid', isPending: true };
const EXPECTED_PURCHASE = {
  platform: Platform.OS,
  transactionId: '1',
  receipt: 'paid',
};

test.each([
  ['P7D', { unit: 'day', count: 7 }],
  ['P1W', { unit: 'week', count: 1 }],
  ['P3M', { unit: 'month', count: 3 }],
  ['P1Y', { unit: 'year', count: 1 }],
])('parses the billing period %s', async (billingPeriod, period) => {
  nativeBilling.getProduct.mockResolvedValue({
    displayPrice: '39,99 zł',
    billingPeriod,
  });

  expect(await storeBilling.getOffer()).toEqual({
    displayPrice: '39,99 zł',
    period,
  });
});

test('purchases the pro product for the user', async () => {
  nativeBilling.purchaseProduct.mockResolvedValue({
    resultCode: 'ok',
    purchases: [PAID],
  });

  expect(await storeBilling.purchaseSubscription('user')).toEqual({
    status: 'purchased',
    purchase: EXPECTED_PURCHASE,
  });
  expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(
    PRO_PRODUCT_ID,
    'user',
  );
});

test('reports an unpaid purchase as pending', async () => {
  nativeBilling.purchaseProduct.mockResolvedValue({
    resultCode: 'ok',
    purchases: [UNPAID],
  });

  expect(await storeBilling.purchaseSubscription('user')).toEqual({
    status: 'pending',
  });
});

test.each(['pending', 'cancelled', 'refused', 'already-owned'])(
  'reports the result code %s',
  async resultCode => {
    nativeBilling.purchaseProduct.mockResolvedValue({
      resultCode,
      purchases: [],
    });

    expect(await storeBilling.purchaseSubscription('user')).toEqual({
      status: resultCode,
    });
  },
);

test('converts a native rejection to store-unavailable', async () => {
  nativeBilling.purchaseProduct.mockRejectedValue(new Error('responseCode 12'));

  await expect(storeBilling.purchaseSubscription('user')).rejects.toMatchObject(
    { code: 'store-unavailable' },
  );
});

test('restores only paid purchases', async () => {
  nativeBilling.restorePurchases.mockResolvedValue({
    resultCode: 'ok',
    purchases: [PAID, UNPAID],
  });

  expect(await storeBilling.restorePurchases()).toEqual({
    status: 'completed',
    purchases: [EXPECTED_PURCHASE],
  });
});

test('reports a dismissed password prompt as cancelled', async () => {
  nativeBilling.restorePurchases.mockResolvedValue({
    resultCode: 'cancelled',
    purchases: [],
  });

  expect(await storeBilling.restorePurchases()).toEqual({
    status: 'cancelled',
  });
});

test('lists only paid purchases as unfinished', async () => {
  nativeBilling.getUnfinishedPurchases.mockResolvedValue([UNPAID, PAID]);

  expect(await storeBilling.listUnfinishedPurchases()).toEqual([
    EXPECTED_PURCHASE,
  ]);
});

test('reports store updates until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = storeBilling.watchPurchases(listener);

  nativeBilling.onPurchasesChanged.emit();
  unsubscribe();
  nativeBilling.onPurchasesChanged.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
