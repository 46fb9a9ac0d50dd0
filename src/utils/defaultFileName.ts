import { MAX_FILE_NAME_LENGTH } from '../../core/limits';
import { normalizeText } from '../../core/textFields';

/** The picked file's name, shortened to the limit; null when it has none. */
export function getDefaultFileName(pickedName: string | null): string | null {
  const codePoints = Array.from(normalizeText('fileName', pickedName ?? ''));
  return codePoints.slice(0, MAX_FILE_NAME_LENGTH).join('') || null;
}
