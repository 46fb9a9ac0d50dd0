import type { Locale } from '../i18n/locales';
import type { EpochMillis, OwnedRecord } from './base';

export type Plan = 'free' | 'pro';
export type StorePlatform = 'ios' | 'android';

/** The only fields that a client writes directly. */
export interface UserPreferences {
  locale: Locale;
  displayName: string;
  notificationsEnabled: boolean;
  /** `createdAt` of the newest activity item that the owner has seen. */
  activitySeenAt: EpochMillis;
}

export interface User extends OwnedRecord, UserPreferences {
  email: string;
  /** May lag an expiry; read it through `getEffectivePlan`. */
  plan: Plan;
  planExpiresAt: EpochMillis | null;
  storageBytes: number;
  activeFileCount: number;
  createdAt: EpochMillis;
}

export interface Entitlement extends OwnedRecord {
  userId: string;
  productId: string;
  platform: StorePlatform;
  expiresAt: EpochMillis;
  active: boolean;
  /** When the store lookup behind this record began. */
  verifiedAt: EpochMillis;
  /** The entitlement of the purchase that superseded this one. */
  replacedById: string | null;
}
