import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, isErrorCode } from '../../core/errors';
import { translateError } from '../../core/i18n/translateError';

/** Returns a function that translates a thrown value or an ErrorCode. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    error =>
      translateError(t, isErrorCode(error) ? error : getErrorCode(error)),
    [t],
  );
}
