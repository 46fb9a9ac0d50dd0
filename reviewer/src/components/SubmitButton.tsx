import type { ComponentProps, ReactNode } from 'react';
import { useIsOnline } from '../browser/useIsOnline';
import { Button } from './Button';

/** A button that sends a request, and so is disabled while offline. */
export function SubmitButton({
  disabled,
  ...buttonProps
}: ComponentProps<typeof Button>): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Button
      type="submit"
      variant="primary"
      disabled={disabled || !isOnline}
      {...buttonProps}
    />
  );
}
