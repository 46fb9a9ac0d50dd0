import { LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';

/** Decorative unless it has a `label`. */
export function Spinner({ label }: { label?: string }): ReactNode {
  const accessibilityProps = label && { role: 'img', 'aria-label': label };
  return <LoaderCircle className="spinner" size={20} {...accessibilityProps} />;
}
