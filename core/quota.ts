import type { QuotaCode } from './errors';
import {
  FREE_MAX_ACTIVE_FILES,
  FREE_MAX_STORAGE_BYTES,
  FREE_MAX_VERSIONS,
} from './limits';
import type { Plan, User } from './records/accounts';
import type { EpochMillis } from './records/base';

export type QuotaUsage = Pick<
  User,
  'plan' | 'planExpiresAt' | 'storageBytes' | 'activeFileCount'
>;

export type QuotaRequest =
  | { action: 'create-file'; sizeBytes: number }
  | { action: 'add-version'; sizeBytes: number; versionCount: number }
  | { action: 'restore-file' };

/** Applies the expiry time, so a plan ends even if the store sends no notice. */
export function getEffectivePlan(
  user: Pick<User, 'plan' | 'planExpiresAt'>,
  now: EpochMillis,
): Plan {
  const isUnexpired = user.planExpiresAt !== null && user.planExpiresAt > now;
  return user.plan === 'pro' && isUnexpired ? 'pro' : 'free';
}

/** Only the server knows `fairUseBytes`; the app omits it. */
export function findQuotaViolation(
  usage: QuotaUsage,
  request: QuotaRequest,
  now: EpochMillis,
  fairUseBytes: number = Infinity,
): QuotaCode | null {
  const exceedsStorage = (limitBytes: number): boolean =>
    request.action !== 'restore-file' &&
    usage.storageBytes + request.sizeBytes > limitBytes;

  if (getEffectivePlan(usage, now) === 'pro') {
    return exceedsStorage(fairUseBytes) ? 'quota-fair-use' : null;
  }
  if (
    request.action === 'add-version' &&
    request.versionCount >= FREE_MAX_VERSIONS
  ) {
    return 'quota-versions';
  }
  // Checked before the file count: archiving frees a file slot but no bytes.
  if (exceedsStorage(FREE_MAX_STORAGE_BYTES)) {
    return 'quota-storage';
  }
  const addedFileCount = request.action === 'add-version' ? 0 : 1;
  if (usage.activeFileCount + addedFileCount > FREE_MAX_ACTIVE_FILES) {
    return 'quota-active-files';
  }
  return null;
}
