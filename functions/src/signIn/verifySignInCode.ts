import { timingSafeEqual } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import { MAX_SIGN_IN_CODE_ATTEMPTS } from '../../../core/limits';
import type { OperationResult, ParsedInput } from '../../../core/operations';
import type { User } from '../../../core/records/accounts';
import type { AnonymousCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { ensureAuthRecord } from './authRecords';
import {
  assertNotLocked,
  computeKeyedHash,
  getCurrentCounter,
  getSignInCodeReference,
} from './signInCode';
import { FAILURES_PER_ADDRESS } from './signInLimits';
import { findOrCreateUser } from './users';

/** Returns null for an incorrect code, because throwing would roll back its counters. */
async function redeemCode(
  services: ApiServices,
  transaction: Transaction,
  { email, code, locale }: ParsedInput<'verifySignInCode'>,
): Promise<User | null> {
  const now = services.getCurrentTime();
  const reference = getSignInCodeReference(services, email);
  const stored = (await transaction.get(reference)).data();
  const failures = getCurrentCounter(
    stored?.failures,
    FAILURES_PER_ADDRESS,
    now,
  );
  assertNotLocked(failures);
  if (!stored?.codeHash || stored.codeExpiresAt <= now) {
    throw new AppError('code-expired', 'email has no unused, unexpired code');
  }
  if (stored.attemptCount >= MAX_SIGN_IN_CODE_ATTEMPTS) {
    throw new AppError(
      'code-attempts-exceeded',
      `attemptCount reached ${MAX_SIGN_IN_CODE_ATTEMPTS}`,
    );
  }

  const codeHash = computeKeyedHash(services.config, email, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
    transaction.update(reference, {
      attemptCount: stored.attemptCount + 1,
      failures: { ...failures, count: failures.count + 1 },
    });
    return null;
  }
  const user = await findOrCreateUser(services, transaction, { email, locale });
  transaction.update(reference, { codeHash: null, 'sends.count': 0 });
  return user;
}

export async function verifySignInCode(
  services: ApiServices,
  _caller: AnonymousCaller,
  input: ParsedInput<'verifySignInCode'>,
): Promise<OperationResult<'verifySignInCode'>> {
  const user = await services.firestore.runTransaction(transaction =>
    redeemCode(services, transaction, input),
  );
  if (!user) {
    throw new AppError('code-incorrect', 'code does not match codeHash');
  }
  await ensureAuthRecord(services.auth, user);
  return { customToken: await services.auth.createCustomToken(user.id) };
}
