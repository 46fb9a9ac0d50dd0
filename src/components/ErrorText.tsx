import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import AppText from './AppText';

interface ErrorTextProps {
  /** A thrown value or an ErrorCode. Nothing is rendered without one. */
  error: unknown;
}

export default function ErrorText({ error }: ErrorTextProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);

  return (
    message && (
      <AppText role="alert" variant="label" color="danger">
        {message}
      </AppText>
    )
  );
}
