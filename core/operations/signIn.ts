import * as z from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { localeSchema } from './fields';

// zod's default pattern refuses `r&d@…` and internationalized domains.
const EMAIL_PATTERN =
  /^[\w#$&'*+/=?^`{|}~-]+(\.[\w#$&'*+/=?^`{|}~-]+)*@([\p{L}\d][\p{L}\d-]*\.)+\p{L}[\p{L}\d-]+$/u;

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, 'email-invalid')
  .pipe(z.email({ pattern: EMAIL_PATTERN, error: 'email-invalid' }));

export const signInCodeSchema = z
  .string()
  .transform(code => code.replace(/[\s-]/g, ''))
  .pipe(
    z
      .string()
      .length(SIGN_IN_CODE_LENGTH, 'code-malformed')
      .regex(/^\d+$/, 'code-malformed'),
  );

export const signInSchemas = {
  requestSignInCode: z.object({ email: emailSchema, locale: localeSchema }),
  verifySignInCode: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    locale: localeSchema,
  }),
};

export interface SignInResults {
  requestSignInCode: null;
  verifySignInCode: { customToken: string };
}
