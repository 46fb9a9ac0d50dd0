import type { Request } from 'express';
import * as z from 'zod';
import { emailSchema } from '../../../core/operations/signIn';
import { getAnonymousCaller } from '../operations/getAnonymousCaller';
import { reportError } from '../operations/reportError';
import {
  runOwnerOperation,
  runSignInOperation,
} from '../operations/runOperation';
import type { ApiServices } from '../services';
import { queryUserByEmail } from '../signIn/users';
import type { DeletionFormState } from './deletionForm';
import { getRequestLocale } from './translations';

const formSchema = z
  .object({
    email: z.string(),
    code: z.string().optional(),
    resend: z.string().optional(),
  })
  .catch({ email: '' });

/** Runs the same operations as the app: request a code, verify it, delete the account. */
export async function submitDeletionForm(
  services: ApiServices,
  request: Request,
): Promise<DeletionFormState> {
  const { email, code, resend } = formSchema.parse(request.body);
  const step = code === undefined || resend ? 'email' : 'code';
  const caller = getAnonymousCaller(request);
  const input = { email, code, locale: getRequestLocale(request) };
  try {
    if (step === 'email') {
      await runSignInOperation(services, caller, {
        name: 'requestSignInCode',
        input,
      });
      return { step: 'code', email };
    }
    await runSignInOperation(services, caller, {
      name: 'verifySignInCode',
      input,
    });
    const users = await queryUserByEmail(
      services.firestore,
      emailSchema.parse(email),
    ).get();
    await runOwnerOperation(services, users.docs.at(0)?.id, {
      name: 'deleteAccount',
      input: {},
    });
    return { step: 'deleted', email };
  } catch (error) {
    return { step, email, errorCode: reportError(error) };
  }
}
