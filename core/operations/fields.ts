import * as z from 'zod';
import { isErrorCode, type ErrorCode } from '../errors';
import { LOCALES } from '../i18n/locales';
import { findTextError, normalizeText, type TextField } from '../textFields';

// A schema's error message is an ErrorCode, so forms and the server report alike.

export const recordIdSchema = z.uuid();
export const clientIdSchema = z.string().regex(/^[\w-]{8,64}$/);
export const localeSchema = z.enum(LOCALES);

export function createTextSchema(field: TextField): z.ZodType<string, string> {
  return z
    .string()
    .superRefine((text, context) => {
      const errorCode = findTextError(field, text);
      if (errorCode) {
        context.addIssue(errorCode);
      }
    })
    .transform(text => normalizeText(field, text));
}

export function getValidationErrorCode(error: z.ZodError): ErrorCode {
  const messages = error.issues.map(issue => issue.message);
  return messages.find(isErrorCode) ?? 'invalid-input';
}
