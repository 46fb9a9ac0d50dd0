import type { ReactNode } from 'react';

/** Generated content, so that the count is no part of its button's visible label. */
export function CountBadge({ count }: { count: number }): ReactNode {
  return count > 0 && <span className="badge" data-count={count} />;
}
