import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DAY_MS } from '../../../core/limits';
import type { Entitlement } from '../../../core/records/accounts';
import {
  PRO_PRODUCT_ID,
  SUBSCRIPTION_SETTINGS_URLS,
} from '../../../core/storeListing';
import {
  LOCAL_OUTCOME_KEY,
  type LocalPurchaseOutcome,
} from '../../../dev/billing/localBilling';
import { createTestId, OWNER_ID } from '../support/records';
import {
  createTestServices,
  findButton,
  pressButton,
  renderApp,
  setOnline,
  type TestServices,
} from '../support/renderApp';

const PRO_PLAN_TEXT = /^Active until/;
const EXPIRED_ENTITLEMENT: Entitlement = {
  id: createTestId(900),
  ownerId: OWNER_ID,
  userId: OWNER_ID,
  productId: PRO_PRODUCT_ID,
  platform: 'android',
  expiresAt: new Date(2025, 2, 10).getTime(),
  active: true,
  verifiedAt: 0,
  replacedById: null,
};

let services: TestServices;
let verifyPurchase: jest.Mock;

beforeEach(() => {
  services = createTestServices();
  verifyPurchase = services.backend.handleOperation('verifyPurchase', () =>
    services.backend.updateRecord('users', OWNER_ID, {
      plan: 'pro',
      planExpiresAt: Date.now() + DAY_MS,
    }),
  );
});

function setStoreOutcome(outcome: LocalPurchaseOutcome) {
  return services.keyValueStorage.setItem(LOCAL_OUTCOME_KEY, outcome);
}

test.each([
  [1, 'per month'],
  [3, 'every 3 months'],
])(
  "shows the store's price for a period of %i months",
  async (count, periodText) => {
    services.billing.getOffer = async () => ({
      displayPrice: '39,99 zł',
      period: { unit: 'month', count },
    });
    renderApp(services, 'plan');

    expect(await screen.findByText('39,99 zł')).toBeOnTheScreen();
    expect(screen.getByText(periodText)).toBeOnTheScreen();
  },
);

test('shows the pro plan after an upgrade', async () => {
  renderApp(services, 'plan');

  await pressButton('Upgrade');

  expect(await screen.findByText(PRO_PLAN_TEXT)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test.each([
  ['stall', /^Waiting for the store/],
  ['pending', /still waiting for payment/],
  ['cancel', /^You cancelled/],
  ['refuse', /refused the purchase/],
] as const)(
  'explains the store outcome "%s" and verifies nothing',
  async (outcome, message) => {
    await setStoreOutcome(outcome);
    renderApp(services, 'plan');

    await pressButton('Upgrade');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(verifyPurchase).not.toHaveBeenCalled();
  },
);

test("explains the server's rejection", async () => {
  services.backend.failOperation('verifyPurchase', 'purchase-other-account');
  renderApp(services, 'plan');

  await pressButton('Upgrade');

  expect(
    await screen.findByText(/belongs to another Inkpass account/),
  ).toBeOnTheScreen();
});

test('warns against paying twice when the server is unreachable', async () => {
  services.backend.failOperation('verifyPurchase', 'unavailable');
  renderApp(services, 'plan');

  await pressButton('Upgrade');

  expect(await screen.findByText(/don't buy it again/)).toBeOnTheScreen();
});

test('redeems an interrupted purchase at the next start', async () => {
  await services.billing.purchaseSubscription(OWNER_ID);

  renderApp(services, 'plan');

  expect(await screen.findByText(PRO_PLAN_TEXT)).toBeOnTheScreen();
});

test('completes a pending purchase when the store reports payment', async () => {
  const watchPurchases = jest.spyOn(services.billing, 'watchPurchases');
  await setStoreOutcome('pending');
  renderApp(services, 'plan');
  await pressButton('Upgrade');
  await screen.findByText(/still waiting for payment/);

  await setStoreOutcome('succeed');
  await services.billing.purchaseSubscription(OWNER_ID);
  const [notifyStoreUpdate] = watchPurchases.mock.lastCall!;
  act(notifyStoreUpdate);

  expect(await screen.findByText(/You're on Inkpass Pro/)).toBeOnTheScreen();
});

test('reports that there is nothing to restore', async () => {
  renderApp(services, 'plan');

  await pressButton('Restore purchases');

  expect(
    await screen.findByText(/no active Inkpass subscription/),
  ).toBeOnTheScreen();
});

test('loads the price on Retry after a store failure', async () => {
  await setStoreOutcome('unavailable');
  renderApp(services, 'plan');
  await screen.findByText(/store can't be reached/);

  await setStoreOutcome('succeed');
  await pressButton('Retry');

  expect(await screen.findByText('$9.99')).toBeOnTheScreen();
});

test('disables Upgrade and Restore purchases offline', async () => {
  renderApp(services, 'plan');
  await screen.findByText('$9.99');

  setOnline(services, false);

  expect(await findButton('Upgrade')).toBeDisabled();
  expect(await findButton('Restore purchases')).toBeDisabled();
});

test('shows the free plan after expiry, before the server records it', async () => {
  services.backend.updateRecord('users', OWNER_ID, {
    plan: 'pro',
    planExpiresAt: EXPIRED_ENTITLEMENT.expiresAt,
  });
  renderApp(services, 'plan');

  expect(
    await screen.findByText(/^Pro ended on Mar 10, 2025/),
  ).toBeOnTheScreen();
});

test.each([
  ['Manage subscription', SUBSCRIPTION_SETTINGS_URLS.android],
  ['Terms of use', 'https://example.com/terms'],
  ['Privacy policy', 'https://example.com/privacy'],
])('"%s" opens %s', async (name, url) => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  services.backend.putRecords({ entitlements: [EXPIRED_ENTITLEMENT] });
  renderApp(services, 'plan');

  fireEvent.press(await screen.findByRole('link', { name }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});
