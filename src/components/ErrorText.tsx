import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useErrorMessage } from '../hooks/useErrorMessage';
import AppText from './AppText';

interface ErrorTextProps {
  /** A thrown value or an ErrorCode. Nothing is rendered without one. */
  error: unknown;
}

export default function ErrorText({ error }: ErrorTextProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    message && (
      <AppText role="alert" variant="label" color="danger">
        {message}
      </AppText>
    )
  );
}
