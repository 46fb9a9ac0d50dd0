import type { StorePlatform } from './records/accounts';

/** The iOS bundle identifier and the Android application id. */
export const APPLICATION_ID = 'com.inkpass.app';

/** The auto-renewing subscription's product id in both stores. */
export const PRO_PRODUCT_ID = 'com.inkpass.app.pro';

export const SUBSCRIPTION_SETTINGS_URLS: Record<StorePlatform, string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${APPLICATION_ID}`,
};
