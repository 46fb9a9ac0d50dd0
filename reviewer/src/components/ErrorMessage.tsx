import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, type ErrorCode } from '../../../core/errors';
import { translateError } from '../../../core/i18n/translateError';

interface ErrorMessageProps {
  code: ErrorCode | null;
  id?: string;
}

export function ErrorMessage({ code, id }: ErrorMessageProps): ReactNode {
  const { t } = useTranslation('errors');
  return (
    code && (
      <p id={id} className="error-message" role="alert">
        {translateError(t, code)}
      </p>
    )
  );
}

interface RequestErrorProps {
  error: Error | null;
  id?: string;
}

export function RequestError({ error, id }: RequestErrorProps): ReactNode {
  return <ErrorMessage id={id} code={error && getErrorCode(error)} />;
}
