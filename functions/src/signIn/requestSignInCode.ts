import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MS } from '../../../core/limits';
import type { ParsedInput } from '../../../core/operations';
import type { AnonymousCaller } from '../operations/callers';
import { consumeRateLimit } from '../rateLimits/consumeRateLimit';
import type { ApiServices } from '../services';
import { deliverCode } from './deliverCode';
import { getCallerSubject } from './getCallerSubject';
import {
  assertNotLocked,
  computeKeyedHash,
  getCurrentCounter,
  getSignInCodeReference,
} from './signInCode';
import {
  FAILURES_PER_ADDRESS,
  SENDS_PER_ADDRESS,
  SENDS_PER_CALLER,
} from './signInLimits';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

function storeCode(
  services: ApiServices,
  email: string,
  code: string,
): Promise<void> {
  const reference = getSignInCodeReference(services, email);
  return services.firestore.runTransaction(async transaction => {
    const now = services.getCurrentTime();
    const previous = (await transaction.get(reference)).data();
    const sends = getCurrentCounter(previous?.sends, SENDS_PER_ADDRESS, now);
    const failures = getCurrentCounter(
      previous?.failures,
      FAILURES_PER_ADDRESS,
      now,
    );
    assertNotLocked(failures);
    if (sends.count >= SENDS_PER_ADDRESS.maxCount) {
      throw new AppError(
        'rate-limited',
        `sends.count reached ${SENDS_PER_ADDRESS.maxCount}`,
      );
    }
    const codeExpiresAt = now + SIGN_IN_CODE_TTL_MS;
    transaction.set(reference, {
      codeHash: computeKeyedHash(services.config, email, code),
      codeExpiresAt,
      attemptCount: 0,
      sends: { ...sends, count: sends.count + 1 },
      failures,
      expiresAt: codeExpiresAt + FAILURES_PER_ADDRESS.windowMs,
    });
  });
}

/** Responds identically whether or not `email` has an account. */
export async function requestSignInCode(
  services: ApiServices,
  caller: AnonymousCaller,
  { email, locale }: ParsedInput<'requestSignInCode'>,
): Promise<null> {
  await consumeRateLimit(
    services,
    SENDS_PER_CALLER,
    getCallerSubject(services.config, caller),
  );
  const code = generateCode();
  await storeCode(services, email, code);
  try {
    await deliverCode(services, { email, locale, code });
  } catch (error) {
    // An SMTP outage must not exhaust the address's send limit.
    await getSignInCodeReference(services, email).update({
      'sends.count': FieldValue.increment(-1),
    });
    throw error;
  }
  return null;
}
