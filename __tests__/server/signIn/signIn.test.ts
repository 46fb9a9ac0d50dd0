import { randomUUID } from 'node:crypto';
import { validate as isUuid } from 'uuid';
import {
  DAY_MS,
  HOUR_MS,
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_TTL_MS,
} from '../../../core/limits';
import { takeSnapshot } from '../../../dev/audit/takeSnapshot';
import { createEmailAddress } from '../../../dev/clients/inProcessClients';
import { runSignInOperation } from '../../../functions/src/operations/runOperation';
import { consumeRateLimit } from '../../../functions/src/rateLimits/consumeRateLimit';
import { getCallerSubject } from '../../../functions/src/signIn/getCallerSubject';
import {
  FAILURES_PER_ADDRESS,
  SENDS_PER_ADDRESS,
  SENDS_PER_CALLER,
} from '../../../functions/src/signIn/signInLimits';
import { setUpBackend } from '../../support/setUpBackend';

const backend = setUpBackend();
let email, now, services;

beforeEach(() => {
  email = createEmailAddress();
  now = Date.now();
  services = { ...backend.services, getCurrentTime: () => now };
});

function callSignIn(name, input, ipAddress = '192.0.2.1') {
  return runSignInOperation(
    services,
    { ipAddress },
    { name, input: { email, locale: 'en', ...input } },
  );
}

async function requestCode(input = {}, ipAddress?) {
  await callSignIn('requestSignInCode', input, ipAddress);
  return /\d{6}/.exec(backend.sentMail.at(-1).text)[0];
}

/** Returns the user id in the custom token. */
async function verifyCode(code, input = {}) {
  const { customToken } = await callSignIn('verifySignInCode', {
    code,
    ...input,
  });
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

async function submitIncorrectCodes(correctCode, count) {
  const incorrectCode = correctCode === '000000' ? '000001' : '000000';
  for (let index = 0; index < count; index++) {
    await expect(verifyCode(incorrectCode)).rejects.toMatchObject({
      code: 'code-incorrect',
    });
  }
}

async function lockAddress() {
  for (
    let count = 0;
    count < FAILURES_PER_ADDRESS.maxCount;
    count += MAX_SIGN_IN_CODE_ATTEMPTS
  ) {
    await submitIncorrectCodes(await requestCode(), MAX_SIGN_IN_CODE_ATTEMPTS);
  }
}

async function exhaustSendLimit() {
  for (let count = 0; count < SENDS_PER_ADDRESS.maxCount; count++) {
    await requestCode();
  }
}

describe('accounts', () => {
  test('the first sign-in creates a free account with a UUID', async () => {
    const userId = await verifyCode(await requestCode(), { locale: 'pl' });
    expect(isUuid(userId)).toBe(true);
    expect(await backend.listRecords('users', { userId })).toMatchObject([
      {
        email,
        locale: 'pl',
        plan: 'free',
        storageBytes: 0,
        activeFileCount: 0,
      },
    ]);
  });

  test('an address in capitals and a code with spaces reach the same account', async () => {
    const { userId } = await backend.createOwner(email);
    const input = { email: ` ${email.toUpperCase()} ` };
    const code = await requestCode(input);
    expect(
      await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`, input),
    ).toBe(userId);
  });

  test('the reply is the same with and without an account', async () => {
    const owner = await backend.createOwner();
    expect(
      await callSignIn('requestSignInCode', { email: owner.email }),
    ).toEqual(await callSignIn('requestSignInCode', { email }));
  });

  test('an Auth record that claims the address does not receive the sign-in', async () => {
    const { uid } = await services.auth.createUser({
      uid: randomUUID(),
      email,
    });
    expect(await verifyCode(await requestCode())).not.toBe(uid);
  });

  test('signing in after deleting an account creates a new one', async () => {
    const owner = await backend.createOwner(email);
    await owner.call('deleteAccount', {});
    expect(await verifyCode(await requestCode())).not.toBe(owner.userId);
  });
});

describe('a code', () => {
  test('is stored without its digits or its address', async () => {
    const code = await requestCode();
    const storedText = JSON.stringify(await takeSnapshot(services));
    expect(storedText).not.toContain(`"${code}"`);
    expect(storedText).not.toContain(email);
  });

  test('works once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'code-expired',
    });
  });

  test('works until its last millisecond', async () => {
    const code = await requestCode();
    now += SIGN_IN_CODE_TTL_MS - 1;
    expect(isUuid(await verifyCode(code))).toBe(true);
  });

  test('expires', async () => {
    const code = await requestCode();
    now += SIGN_IN_CODE_TTL_MS;
    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'code-expired',
    });
  });

  test('is replaced by a resend', async () => {
    const firstCode = await requestCode();
    await requestCode();
    await expect(verifyCode(firstCode)).rejects.toMatchObject({
      code: 'code-incorrect',
    });
  });

  test('works on the last allowed attempt', async () => {
    const code = await requestCode();
    await submitIncorrectCodes(code, MAX_SIGN_IN_CODE_ATTEMPTS - 1);
    expect(isUuid(await verifyCode(code))).toBe(true);
  });

  test('is refused after the last allowed attempt', async () => {
    const code = await requestCode();
    await submitIncorrectCodes(code, MAX_SIGN_IN_CODE_ATTEMPTS);
    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'code-attempts-exceeded',
    });
  });
});

describe('limits', () => {
  test('incorrect attempts add up across resends', async () => {
    await lockAddress();
    await expect(requestCode()).rejects.toMatchObject({
      code: 'sign-in-locked',
    });
  });

  test('a locked address can sign in a day later', async () => {
    await lockAddress();
    now += DAY_MS;
    expect(isUuid(await verifyCode(await requestCode()))).toBe(true);
  });

  test('sends to one address are limited for every caller', async () => {
    await exhaustSendLimit();
    await expect(requestCode({}, '192.0.2.2')).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  test('the send limit resets after an hour', async () => {
    await exhaustSendLimit();
    now += HOUR_MS;
    expect(await requestCode()).toHaveLength(6);
  });

  test.each([
    ['198.51.100.7', '::ffff:198.51.100.7'],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
  ])(
    'callers %s and %s share one send limit',
    async (firstAddress, secondAddress) => {
      const subject = getCallerSubject(services.config, {
        ipAddress: firstAddress,
      });
      await consumeRateLimit(
        services,
        SENDS_PER_CALLER,
        subject,
        SENDS_PER_CALLER.maxCount,
      );
      await expect(requestCode({}, secondAddress)).rejects.toMatchObject({
        code: 'rate-limited',
      });
    },
  );
});

describe('delivery', () => {
  const failingMailer = {
    sendMail: ({ to }) => Promise.reject(new Error(`550 <${to}> rejected`)),
  };

  async function createOwnerWithPhone(phoneNumber) {
    const { userId } = await backend.createOwner(email);
    await services.auth.updateUser(userId, { phoneNumber });
  }

  test('the mail is in the requested language', async () => {
    const code = await requestCode({ locale: 'de' });
    expect(backend.sentMail.at(-1)).toMatchObject({
      to: email,
      subject: `${code} ist Ihr Anmeldecode für Inkpass`,
    });
  });

  test('a mail error is reported without the address', async () => {
    services.mailer = failingMailer;
    await expect(requestCode()).rejects.toMatchObject({
      code: 'mail-failed',
      message: expect.not.stringContaining(email),
    });
  });

  test('failed mails do not count toward the send limit', async () => {
    services.mailer = failingMailer;
    for (let count = 0; count <= SENDS_PER_ADDRESS.maxCount; count++) {
      await expect(requestCode()).rejects.toMatchObject({
        code: 'mail-failed',
      });
    }
  });

  test('the code also goes to the phone number on the Auth record', async () => {
    await createOwnerWithPhone('+15555550100');
    services.sms = { sendText: jest.fn() };
    const code = await requestCode();
    expect(services.sms.sendText).toHaveBeenCalledWith(
      '+15555550100',
      expect.stringContaining(code),
    );
  });

  test('an SMS error does not fail the request', async () => {
    await createOwnerWithPhone('+15555550101');
    services.sms = {
      sendText: () => Promise.reject(new Error('Gateway unavailable')),
    };
    expect(await requestCode()).toHaveLength(6);
  });
});
