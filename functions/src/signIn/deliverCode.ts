import { warn as logWarning } from 'firebase-functions/logger';
import { AppError } from '../../../core/errors';
import type { Locale } from '../../../core/i18n/locales';
import { MINUTE_MS, SIGN_IN_CODE_TTL_MS } from '../../../core/limits';
import { getRecords } from '../database/collections';
import { getVendorErrorCode } from '../vendorErrors';
import type { ApiServices } from '../services';
import { getTranslator } from '../translations';
import { queryUserByEmail } from './users';

interface CodeDelivery {
  email: string;
  locale: Locale;
  code: string;
}

async function sendCodeByMail(
  { mailer }: ApiServices,
  { email, locale, code }: CodeDelivery,
): Promise<void> {
  const t = getTranslator(locale, 'signInMail');
  try {
    await mailer.sendMail({
      to: email,
      subject: t('subject', { code }),
      text: t('body', { code, minutes: SIGN_IN_CODE_TTL_MS / MINUTE_MS }),
    });
  } catch (error) {
    throw new AppError(
      'mail-failed',
      `sendMail failed with code ${getVendorErrorCode(error)}`,
    );
  }
}

/** Never rejects: an SMS error would reveal that the account exists. */
async function sendCodeBySms(
  { auth, firestore, sms }: ApiServices,
  { email, locale, code }: CodeDelivery,
): Promise<void> {
  if (!sms) {
    return;
  }
  try {
    const user = getRecords(await queryUserByEmail(firestore, email).get()).at(
      0,
    );
    const phoneNumber = user && (await auth.getUser(user.id)).phoneNumber;
    if (phoneNumber) {
      const t = getTranslator(locale, 'signInMail');
      await sms.sendText(phoneNumber, t('sms', { code }));
    }
  } catch (error) {
    logWarning('SMS delivery failed', { errorCode: getVendorErrorCode(error) });
  }
}

export async function deliverCode(
  services: ApiServices,
  delivery: CodeDelivery,
): Promise<void> {
  // Sequential: a failed mail is not counted as a send, so it must cause no SMS.
  await sendCodeByMail(services, delivery);
  await sendCodeBySms(services, delivery);
}
