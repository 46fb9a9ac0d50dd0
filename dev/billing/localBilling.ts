import { createClientId } from '../../core/clientId';
import { AppError } from '../../core/errors';
import { DAY_MS } from '../../core/limits';
import type { Billing, StorePurchase } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/device';
import { createLocalReceipt } from './localReceipt';

export const LOCAL_PURCHASE_OUTCOMES = [
  'succeed',
  'stall',
  'pending',
  'cancel',
  'refuse',
  'unavailable',
] as const;
export type LocalPurchaseOutcome = (typeof LOCAL_PURCHASE_OUTCOMES)[number];

/** Holds a LocalPurchaseOutcome; `succeed` when unset. */
export const LOCAL_OUTCOME_KEY = 'localStore.outcome';
const PURCHASE_KEY = 'localStore.purchase';
const UNFINISHED_PURCHASE_KEY = 'localStore.unfinishedPurchase';

const SUBSCRIPTION_DURATION_MS = 30 * DAY_MS;

/** A store account that holds at most one subscription, kept in `storage`. */
export function createLocalBilling(storage: KeyValueStorage): Billing {
  async function readOutcome(): Promise<LocalPurchaseOutcome> {
    const stored = await storage.getItem(LOCAL_OUTCOME_KEY);
    if (stored === 'unavailable') {
      throw new AppError(
        'store-unavailable',
        `${LOCAL_OUTCOME_KEY} is "unavailable"`,
      );
    }
    return LOCAL_PURCHASE_OUTCOMES.find(name => name === stored) ?? 'succeed';
  }

  async function readPurchases(key: string): Promise<StorePurchase[]> {
    const stored = await storage.getItem(key);
    return stored ? [JSON.parse(stored) as StorePurchase] : [];
  }

  async function createPurchase(userId: string): Promise<StorePurchase> {
    const expiresAt = Date.now() + SUBSCRIPTION_DURATION_MS;
    const purchase = {
      ...createLocalReceipt({ userId, expiresAt }),
      transactionId: createClientId(),
    };
    await storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
    await storage.setItem(UNFINISHED_PURCHASE_KEY, JSON.stringify(purchase));
    return purchase;
  }

  return {
    async getOffer() {
      await readOutcome();
      return { displayPrice: '$9.99', period: { unit: 'month', count: 1 } };
    },
    async purchaseSubscription(userId) {
      switch (await readOutcome()) {
        case 'stall':
          return new Promise(() => {});
        case 'pending':
          return { status: 'pending' };
        case 'cancel':
          return { status: 'cancelled' };
        case 'refuse':
          return { status: 'refused' };
        default:
          return {
            status: 'purchased',
            purchase: await createPurchase(userId),
          };
      }
    },
    async restorePurchases() {
      if ((await readOutcome()) === 'cancel') {
        return { status: 'cancelled' };
      }
      const purchases = await readPurchases(PURCHASE_KEY);
      return { status: 'completed', purchases };
    },
    listUnfinishedPurchases: () => readPurchases(UNFINISHED_PURCHASE_KEY),
    finishPurchase: () => storage.removeItem(UNFINISHED_PURCHASE_KEY),
    watchPurchases: () => () => {},
  };
}
