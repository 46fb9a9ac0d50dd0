import { AppError } from '../../../core/errors';
import {
  findTextError,
  normalizeText,
  type TextField,
} from '../../../core/textFields';

/** Throws the AppError that the server would return for the same text. */
export function parseText(field: TextField, text: string): string {
  const errorCode = findTextError(field, text);
  if (errorCode) {
    throw new AppError(errorCode, `text is not a valid ${field}`);
  }
  return normalizeText(field, text);
}
