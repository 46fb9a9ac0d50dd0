import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Spinner } from './Spinner';

type Variant = 'primary' | 'secondary' | 'danger' | 'text' | 'ghost';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: Variant;
  icon?: LucideIcon;
  /** Ignores clicks but, unlike `disabled`, keeps the keyboard focus. */
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isBusy = false,
  className = '',
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`button button-${variant} ${className}`}
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? event => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isBusy ? <Spinner /> : Icon && <Icon size={20} />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ButtonProps {
  label: string;
}

export function IconButton({
  label,
  className = '',
  ...buttonProps
}: IconButtonProps): ReactNode {
  return (
    <Button
      variant="ghost"
      className={`icon-button ${className}`}
      aria-label={label}
      title={label}
      {...buttonProps}
    />
  );
}
